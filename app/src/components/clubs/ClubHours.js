import { StyleSheet, View } from 'react-native';
import { WEEKDAYS, clubWords as words } from '../../constants/clubWords';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Section from '../common/Section';

function DayLine({ day, hours }) {
  const spans = hours.filter(({ weekday }) => weekday === day.value).map(words.span);
  return (
    <View accessible style={styles.line}>
      <AppText>{day.label}</AppText>
      <AppText variant={spans.length ? 'label' : 'body'} tone={spans.length ? 'text' : 'muted'}>
        {spans.join(', ') || words.closed}
      </AppText>
    </View>
  );
}

export default function ClubHours({ hours }) {
  return (
    <Section icon="time-outline" title={words.hours}>
      {hours.length > 0 ? (
        WEEKDAYS.map((day) => <DayLine key={day.value} day={day} hours={hours} />)
      ) : (
        <AppText tone="muted">{words.noHours}</AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
