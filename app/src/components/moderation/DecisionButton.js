import { StyleSheet } from 'react-native';
import { DECISIONS } from '../../constants/moderationWords';
import { useDecision } from '../../hooks/useModeration';
import { useOnline } from '../../hooks/useOnline';
import Button from '../common/Button';

/** The props besides `label` go to `useDecision`. */
export default function DecisionButton({ label, ...target }) {
  const isOnline = useOnline();
  const { decide, isPending } = useDecision(target);
  const look = DECISIONS[target.decision];
  return (
    <Button
      compact
      variant={look.variant ?? 'dangerOutline'}
      label={label ?? look.label}
      accessibilityHint={target.subject}
      busy={isPending}
      disabled={!isOnline}
      onPress={decide}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
