import { useEvent } from '../../hooks/useEvent';
import QueryView from '../common/QueryView';
import Screen from '../common/Screen';

/** Loads the event that a form starts from. `children(event)` draws the whole screen. */
export default function SourceEvent({ id, title, children }) {
  const query = useEvent(id);
  if (query.data && query.error?.code !== 'not_found') return children(query.data);
  return (
    <Screen back title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
