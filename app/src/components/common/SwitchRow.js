import { StyleSheet } from 'react-native';
import Row from './Row';
import Toggle from './Toggle';

/** A Row that is a switch as a whole. `bare` drops the side padding, for use inside a form. */
export default function SwitchRow({ label, hint, value, onChange, bare = false, style, ...rest }) {
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      label={label}
      hint={hint}
      right={<Toggle value={Boolean(value)} />}
      onPress={() => onChange(!value)}
      style={[bare && styles.bare, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  bare: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 4 },
});
