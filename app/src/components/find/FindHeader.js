import { Pressable, StyleSheet, View } from 'react-native';
import { findWords } from '../../constants/findWords';
import { space, TOUCH_TARGET } from '../../theme';
import ActivityButton from '../activity/ActivityButton';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

export default function FindHeader({ origin, summary, view, onChangeArea, onChangeView }) {
  const name = origin.isDevice ? findWords.nearYou : origin.name;
  const isMap = view !== 'list';
  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={findWords.changeArea(name)}
        onPress={onChangeArea}
        style={({ pressed }) => [styles.area, pressed && styles.pressed]}
      >
        <View style={styles.name}>
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            style={styles.shrink}
          >
            {name}
          </AppText>
          <Icon name="chevron-down" tone="accent" />
        </View>
        <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.4} numberOfLines={2}>
          {summary}
        </AppText>
      </Pressable>
      <Button
        compact
        variant="tinted"
        icon={isMap ? 'list' : 'map-outline'}
        label={isMap ? findWords.list : findWords.map}
        onPress={() => onChangeView(isMap ? 'list' : 'map')}
      />
      <ActivityButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  area: { flex: 1, minHeight: TOUCH_TARGET },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
