import { endOfThisWeek, RATED_TIME_CONTROLS } from '@local-chess/domain';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LISTING_TYPE_OPTIONS, SKILL_OPTIONS, TIME_CONTROL_OPTIONS } from '../../constants/chess';
import { findWords } from '../../constants/findWords';
import { hasFilters, useFilters } from '../../stores/filters';
import { space, useTheme } from '../../theme';
import Chip from '../common/Chip';
import OptionsChip from './OptionsChip';

// A mixed event matches every time control, so it needs no option of its own.
const SPEED_OPTIONS = TIME_CONTROL_OPTIONS.filter(({ value }) =>
  RATED_TIME_CONTROLS.includes(value),
);

const weekEnd = (now) =>
  endOfThisWeek(now).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });

function FilterChips({ now }) {
  const { colors } = useTheme();
  const { filters, setFilters, clearFilters } = useFilters();
  const lastDay = useMemo(() => weekEnd(now), [now]);
  return (
    <ScrollView
      horizontal
      style={[styles.strip, { borderColor: colors.border }]}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <Chip
        icon="calendar-outline"
        label={findWords.thisWeekUntil(lastDay)}
        selected={filters.thisWeek}
        onPress={() => setFilters({ thisWeek: !filters.thisWeek })}
      />
      <OptionsChip
        name={findWords.skill}
        title={findWords.skillTitle}
        options={SKILL_OPTIONS}
        values={filters.skill ? [filters.skill] : []}
        onChange={([skill = null]) => setFilters({ skill })}
      />
      <OptionsChip
        multiple
        name={findWords.timeControl}
        options={SPEED_OPTIONS}
        values={filters.timeControl}
        onChange={(timeControl) => setFilters({ timeControl })}
      />
      <OptionsChip
        multiple
        name={findWords.type}
        options={LISTING_TYPE_OPTIONS}
        values={filters.type}
        onChange={(type) => setFilters({ type })}
      />
      <Chip
        icon="people-outline"
        label={findWords.friendsGoing}
        selected={filters.friendsGoing}
        onPress={() => setFilters({ friendsGoing: !filters.friendsGoing })}
      />
      {hasFilters(filters) ? (
        <Chip icon="close" label={findWords.clear} onPress={clearFilters} />
      ) : null}
    </ScrollView>
  );
}

export default memo(FilterChips);

const styles = StyleSheet.create({
  strip: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
