import Ionicons from '@expo/vector-icons/Ionicons';
import { toneColor, useTheme } from '../../theme';

/** An Ionicons glyph. Screen readers skip it, so the control around it carries the label. */
export default function Icon({ name, size = 20, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor(colors, tone)}
      style={style}
    />
  );
}
