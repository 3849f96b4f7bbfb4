import { isOpenState } from '@local-chess/domain';
import { panelWords as words } from '../../constants/hostingWords';
import { useHostingObstacle, useRemoveAttendee } from '../../hooks/useHosting';
import { confirm, toast } from '../../stores/overlays';
import IconButton from '../common/IconButton';

/** For the host, beside each attendee but themselves. For anyone else it draws nothing. */
export default function RemoveAttendeeButton({ event, player }) {
  const removal = useRemoveAttendee(event.id);
  const obstacle = useHostingObstacle();
  const name = player.displayName;

  async function remove() {
    const isSure = await confirm({
      title: words.removeTitle(name),
      message: words.removeMessage,
      confirmLabel: words.remove,
      destructive: true,
    });
    if (!isSure) return;
    // Success unmounts this button, and callbacks given to `mutate` would go with it.
    await removal.mutateAsync(player.id).then(
      () => toast(words.removed(name)),
      (error) => toast(words.notRemoved(name, error.message)),
    );
  }

  if (!event.isHost || player.id === event.host?.id || !isOpenState(event.state)) return null;
  return (
    <IconButton
      icon="person-remove-outline"
      tone="muted"
      size={20}
      label={words.removeLabel(name)}
      disabled={Boolean(obstacle) || removal.isPending}
      onPress={remove}
    />
  );
}
