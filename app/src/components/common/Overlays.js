import { useOverlays } from '../../stores/overlays';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

/** Draws what `confirm` and `toast` ask for. Mounted once, after the navigator. */
export default function Overlays() {
  const { question, toast } = useOverlays();
  return (
    <>
      {toast ? <Toast toast={toast} /> : null}
      {question ? <ConfirmDialog question={question} /> : null}
    </>
  );
}
