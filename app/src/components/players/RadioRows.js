import { View } from 'react-native';
import Icon from '../common/Icon';
import Row from '../common/Row';
import { useTheme } from '../../theme';

/** One choice among `options` of `{value, label, hint, icon}`, each a full-width row. */
export default function RadioRows({ label, options, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Row
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            icon={option.icon}
            label={option.label}
            hint={option.hint}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={isChosen && { backgroundColor: colors.unread }}
            right={
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isChosen ? 'accent' : 'outline'}
                size={24}
              />
            }
          />
        );
      })}
    </View>
  );
}
