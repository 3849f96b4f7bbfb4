import { useState } from 'react';
import { eventWords } from '../../constants/eventWords';
import { confirm } from '../../stores/overlays';
import Button from '../common/Button';

const words = eventWords.rsvp;

/** Takes a seat at once, and asks before giving one up. `rsvp` comes from `useRsvp(event)`. */
export default function RsvpButton({ event, rsvp, ...rest }) {
  // The button changes within the tap. Every other copy of the event follows a frame later.
  const [isJoining, setJoining] = useState(false);
  const isLeaving = (isJoining || event.isGoing) && !rsvp.refusal;

  function join() {
    setJoining(true);
    rsvp.setGoing(true, () => setJoining(false));
  }

  async function leave() {
    const agreed = await confirm({
      title: words.leaveTitle,
      message: words.leaveMessage(event),
      confirmLabel: words.leaveConfirm,
      cancelLabel: words.leaveDecline,
      destructive: true,
    });
    if (agreed) rsvp.setGoing(false);
  }

  return (
    <Button
      label={isLeaving ? words.leave : words.join}
      icon={isLeaving ? 'close-circle-outline' : 'add-circle-outline'}
      variant={isLeaving ? 'outline' : 'primary'}
      busy={isJoining || rsvp.isPending}
      disabled={Boolean(rsvp.obstacle)}
      accessibilityHint={rsvp.obstacle ?? event.title}
      onPress={isLeaving ? leave : join}
      {...rest}
    />
  );
}
