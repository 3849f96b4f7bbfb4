import { Pressable, StyleSheet } from 'react-native';
import { findWords } from '../../constants/findWords';
import { radius, useTheme } from '../../theme';
import Icon from '../common/Icon';

export const POST_BUTTON_SIZE = 56;

/** When posting is barred it goes grey but still takes a tap, which is how it says why. */
export default function PostButton({ isBarred, onPress }) {
  const { colors, shadows } = useTheme();
  const ground = (pressed) => {
    if (isBarred) return colors.disabled;
    return pressed ? colors.primaryPressed : colors.primary;
  };
  return (
    <Pressable
      role="button"
      aria-label={findWords.post}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        shadows.floating,
        { backgroundColor: ground(pressed) },
      ]}
    >
      <Icon name="add" size={30} tone={isBarred ? 'text' : 'onPrimary'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: POST_BUTTON_SIZE,
    height: POST_BUTTON_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
