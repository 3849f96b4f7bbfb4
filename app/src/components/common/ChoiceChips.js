import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import Chip from './Chip';
import FieldNote from './FieldNote';

/**
 * One choice among `options`, or several when `value` is an array. With `clearable`, a second
 * tap on the single choice gives null.
 */
export default function ChoiceChips({
  label,
  options,
  value,
  onChange,
  clearable = false,
  disabled,
  hint,
  error,
  style,
}) {
  const isMultiple = Array.isArray(value);
  const isChosen = (option) => (isMultiple ? value.includes(option) : value === option);

  function choose(option) {
    if (!isMultiple) onChange(clearable && isChosen(option) ? null : option);
    else onChange(isChosen(option) ? value.filter((kept) => kept !== option) : [...value, option]);
  }

  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={isChosen(option.value)}
            disabled={disabled || option.disabled}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
