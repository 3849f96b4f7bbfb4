import { skillRank } from '@local-chess/domain';
import { SKILL_OPTIONS } from '../../constants/chess';
import { fieldLabels as labels, formWords as words } from '../../constants/hostingWords';
import FormField from '../common/FormField';
import Section from '../common/Section';
import FormChoice from './FormChoice';
import FormSwitch from './FormSwitch';

export default function WhoSection({ form: { control, getValues, setValue }, limits, isNew }) {
  // Moving one end of the range past the other takes that end along.
  const pushing = (otherEnd) => (level) => {
    const { skillMin, skillMax } = getValues();
    if (skillRank(skillMin) > skillRank(skillMax)) setValue(otherEnd, level);
  };

  return (
    <Section title={words.who} icon="people-outline">
      <FormChoice
        control={control}
        name="skillMin"
        label={labels.skillMin}
        options={SKILL_OPTIONS}
        onChosen={pushing('skillMax')}
      />
      <FormChoice
        control={control}
        name="skillMax"
        label={labels.skillMax}
        options={SKILL_OPTIONS}
        onChosen={pushing('skillMin')}
      />
      <FormField
        control={control}
        name="capacity"
        label={labels.capacity}
        inputMode="numeric"
        hint={words.seats(limits.capacity)}
      />
      {isNew ? (
        <FormSwitch
          control={control}
          name="hostIsPlaying"
          label={words.playing}
          hint={words.playingHint}
        />
      ) : null}
      <FormSwitch
        control={control}
        name="venueHasBoards"
        label={words.boards}
        hint={words.boardsHint}
      />
    </Section>
  );
}
