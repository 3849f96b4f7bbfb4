import { View } from 'react-native';
import { onboardingWords } from '../../constants/accountWords';
import { SKILL_OPTIONS } from '../../constants/chess';
import Icon from '../common/Icon';
import Row from '../common/Row';

/** The four levels, each with the line that helps a player choose. */
export default function SkillChoice({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={onboardingWords.skill}>
      {SKILL_OPTIONS.map(({ value: level, label, hint, icon }) => {
        const isChosen = level === value;
        return (
          <Row
            key={level}
            role="radio"
            aria-checked={isChosen}
            icon={icon}
            label={label}
            hint={hint}
            tone={isChosen ? 'primary' : 'muted'}
            right={
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={isChosen ? 'accent' : 'outline'}
              />
            }
            onPress={() => onChange(level)}
          />
        );
      })}
    </View>
  );
}
