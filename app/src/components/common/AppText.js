import { Text } from 'react-native';
import { toneColor, typography, useTheme } from '../../theme';

/** `variant` is a key of `typography`; `tone` names a theme colour. */
export default function AppText({ variant = 'body', tone = 'text', center, style, ...rest }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant] ?? typography.body,
        { color: toneColor(colors, tone) },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
