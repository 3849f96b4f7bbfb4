import { RATED_TIME_CONTROLS } from '@local-chess/domain';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { SPEEDS } from '../../constants/chess';
import { RATING_SITES, ratingWords as words } from '../../constants/ratingWords';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Pill from '../common/Pill';

function footnote({ source, ratings, provisional, fetchedAt }) {
  const { name, isSelfDeclared } = RATING_SITES[source];
  if (!isSelfDeclared && !fetchedAt) return words.notFetched(name);
  return [
    Object.keys(ratings).length === 0 && words.noRatings,
    isSelfDeclared ? words.selfDeclared : words.fetched(format(fetchedAt, 'd MMM yyyy')),
    provisional.length > 0 && words.provisional,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One link's ratings under `heading`, and where they come from. */
export default function RatingValues({ heading, link }) {
  const speeds = RATED_TIME_CONTROLS.filter((speed) => speed in link.ratings);
  const mark = (speed) => (link.provisional.includes(speed) ? '?' : '');
  return (
    <View style={styles.block}>
      <AppText variant="label">{heading}</AppText>
      {speeds.length > 0 ? (
        <View style={styles.pills}>
          {speeds.map((speed) => (
            <Pill
              key={speed}
              icon={SPEEDS[speed].icon}
              label={`${SPEEDS[speed].label} ${link.ratings[speed]}${mark(speed)}`}
            />
          ))}
        </View>
      ) : null}
      <AppText variant="small" tone="muted">
        {footnote(link)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
