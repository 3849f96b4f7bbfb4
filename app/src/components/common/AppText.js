import { Text } from 'react-native';
import { MAX_TEXT_SCALE, scalable, toneColor, typography, useTheme } from '../../theme';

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
  const face = typography[variant] ?? typography.body;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        rest.allowFontScaling === false ? face : scalable(face, maxFontSizeMultiplier),
        { color: toneColor(colors, tone) },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
