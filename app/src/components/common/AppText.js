import { Text } from 'react-native';
import { MAX_TEXT_SCALE, scalable, toneColor, typography, useTheme } from '../../theme';
import { sharedStyle } from '../../utils/sharedStyle';

const textStyle = sharedStyle((variant, color, isCentered, maxScale) => {
  const face = typography[variant] ?? typography.body;
  return {
    ...(maxScale ? scalable(face, maxScale) : face),
    color,
    // A browser would let one long word push its neighbours off the screen.
    minWidth: 0,
    maxWidth: '100%',
    ...(isCentered && { textAlign: 'center' }),
  };
});

/** `variant` is a key of `typography`; `tone` names a theme colour. */
export default function AppText({
  variant = 'body',
  tone = 'text',
  center,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const maxScale = rest.allowFontScaling === false ? null : maxFontSizeMultiplier;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle(variant, toneColor(colors, tone), center, maxScale), style]}
      {...rest}
    />
  );
}
