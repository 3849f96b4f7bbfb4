import { FRIENDSHIP_WORDS } from '../../constants/playerWords';
import { useFriendshipChange } from '../../hooks/useFriends';
import { useOnline } from '../../hooks/useOnline';
import { confirm, toast } from '../../stores/overlays';
import Button from '../common/Button';

const LOOKS = {
  request: { variant: 'primary', icon: 'person-add-outline' },
  accept: { variant: 'primary', icon: 'checkmark' },
  decline: { variant: 'neutral' },
  withdraw: { variant: 'neutral', icon: 'time-outline' },
  unfriend: { variant: 'success', icon: 'people' },
};

/** Beside a name a short label is clear. Elsewhere it is `spelledOut`. */
export default function FriendshipStepButton({
  player,
  step,
  compact = true,
  spelledOut = !compact,
  style,
}) {
  const change = useFriendshipChange(player.id);
  const isOnline = useOnline();
  const { short, long, spoken, question } = FRIENDSHIP_WORDS[step];

  async function takeStep() {
    if (question && !(await confirm(question(player.displayName)))) return;
    // Awaited, since a refusal may take this button off the screen before it can be shown.
    await change.mutateAsync(step).catch((error) => toast(error.message));
  }

  return (
    <Button
      {...LOOKS[step]}
      compact={compact}
      label={spelledOut ? long : short}
      aria-label={spoken(player.displayName)}
      busy={change.isPending}
      disabled={!isOnline}
      onPress={takeStep}
      style={style}
    />
  );
}
