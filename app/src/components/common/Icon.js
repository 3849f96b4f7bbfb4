import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { toneColor, useTheme } from '../../theme';
import { sharedStyle } from '../../utils/sharedStyle';

const glyphStyle = sharedStyle((fontSize, color) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
  userSelect: 'none',
}));

/**
 * An Ionicons glyph. Screen readers skip it, so the control around it carries the label. The font
 * is loaded at launch, so a plain text does the work of the library's three components.
 */
function Icon({ name, size = 20, tone = 'text', color, style }) {
  const { colors } = useTheme();
  const glyph = Ionicons.glyphMap[name];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[glyphStyle(size, color ?? toneColor(colors, tone)), style]}
    >
      {glyph ? String.fromCodePoint(glyph) : '?'}
    </Text>
  );
}

export default memo(Icon);
