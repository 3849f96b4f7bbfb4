import { Pressable, StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useTheme } from '../../theme';
import { onSpaceKey } from '../../utils/spaceKey';
import AppText from './AppText';
import CountBadge from './CountBadge';

/** Underlined tabs. An option is `{value, label, count, badge}`; a badge asks for attention. */
export default function SegmentTabs({ options, value, onChange, label, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, { backgroundColor: colors.card }, style]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            onKeyDown={onSpaceKey(() => onChange(option.value))}
            style={({ pressed }) => [
              styles.tab,
              { borderColor: selected ? colors.accent : 'transparent' },
              pressed && { backgroundColor: colors.fill },
            ]}
          >
            <AppText
              center
              variant={selected ? 'strong' : 'label'}
              tone={selected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.count > 0 ? `${option.label} (${option.count})` : option.label}
            </AppText>
            <CountBadge count={option.badge} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
  },
  label: { flexShrink: 1 },
});
