import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PinShape, { PIN_SIZE } from './PinShape';
import { useMapColors } from './useMapColors';

/** A surface centres a box of this size on the marker's position. */
export const MARKER_SIZE = 2 * PIN_SIZE.height;

const CAPTION_WIDTH = 160;
const discSize = (count) => Math.min(56, 36 + 5 * Math.floor(Math.log2(count / 2)));

function Count({ count, variant, color }) {
  return (
    <AppText variant={variant} allowFontScaling={false} style={{ color }}>
      {count}
    </AppText>
  );
}

/** `marker.kind` is cluster or venue, which can be tapped, or place or device, which cannot. */
function MapMarker({ marker, onPress }) {
  const { kind, label, caption, count, hasFriends, pins } = marker;
  const { colors: theme, shadows } = useTheme();
  const colors = useMapColors();
  const edged = (backgroundColor) => ({ backgroundColor, borderColor: colors.pinEdge });
  const button = { role: 'button', 'aria-label': label, onPress: () => onPress(marker) };
  const friends = hasFriends ? (
    <View style={[styles.badge, styles.friends, edged(colors.friends)]}>
      <Icon name="people" size={12} color={colors.onPin} />
    </View>
  ) : null;

  return (
    <View style={styles.box}>
      {kind === 'device' && (
        <View
          role="img"
          aria-label={label}
          style={[styles.device, edged(colors.device), shadows.card]}
        />
      )}
      {kind === 'place' && (
        <View role="img" aria-label={label} style={styles.pin}>
          <PinShape />
        </View>
      )}
      {kind === 'cluster' && (
        <Pressable
          {...button}
          style={({ pressed }) => [
            styles.glow,
            { backgroundColor: colors.pinGlow },
            pressed && styles.pressed,
          ]}
        >
          <View
            style={[
              styles.disc,
              edged(colors.pin),
              { width: discSize(count), height: discSize(count) },
            ]}
          >
            <Count count={count} variant="strong" color={colors.onPin} />
          </View>
          {friends}
        </Pressable>
      )}
      {kind === 'venue' && (
        <Pressable
          {...button}
          style={({ pressed }) => [styles.pin, styles.tappable, pressed && styles.pressed]}
        >
          <PinShape type={pins[0].type} />
          {count > 1 && (
            <View style={[styles.badge, styles.count, edged(theme.inverse)]}>
              <Count count={count} variant="captionStrong" color={theme.onInverse} />
            </View>
          )}
          {friends}
        </Pressable>
      )}
      {caption ? (
        <View aria-hidden style={styles.captionLine}>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.caption, shadows.row, { backgroundColor: theme.card }]}
          >
            {caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

export default memo(MapMarker);

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  box: { ...centered, width: MARKER_SIZE, height: MARKER_SIZE, pointerEvents: 'box-none' },
  pin: {
    position: 'absolute',
    top: 0,
    width: TOUCH_TARGET,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tappable: { pointerEvents: 'auto' },
  pressed: { opacity: 0.7 },
  glow: { padding: 6, borderRadius: radius.round },
  disc: { ...centered, borderRadius: radius.round, borderWidth: 2.5 },
  device: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 3,
    pointerEvents: 'none',
  },
  badge: {
    ...centered,
    position: 'absolute',
    top: -5,
    minWidth: 22,
    height: 22,
    paddingHorizontal: 3,
    borderRadius: radius.round,
    borderWidth: 2,
  },
  count: { right: -5 },
  friends: { left: -5 },
  captionLine: {
    position: 'absolute',
    top: PIN_SIZE.height + 1,
    left: (MARKER_SIZE - CAPTION_WIDTH) / 2,
    width: CAPTION_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
