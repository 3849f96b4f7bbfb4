import { BLOCK_WORDS as words } from '../../constants/safetyWords';
import { useOnline } from '../../hooks/useOnline';
import { useUnblock } from '../../hooks/useSafety';
import { confirm, toast } from '../../stores/overlays';
import Button from '../common/Button';

export default function UnblockButton({ player }) {
  const unblock = useUnblock();
  const isOnline = useOnline();

  async function askAndUnblock() {
    if (!(await confirm(words.unblockQuestion(player.displayName)))) return;
    unblock.mutate(player.id, { onError: (error) => toast(error.message) });
  }

  return (
    <Button
      compact
      variant="outline"
      label={words.unblock}
      aria-label={words.unblockSpoken(player.displayName)}
      busy={unblock.isPending}
      disabled={!isOnline}
      onPress={askAndUnblock}
    />
  );
}
