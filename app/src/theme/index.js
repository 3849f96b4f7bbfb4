import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palettes';
import { shadows } from './tokens';

export { scalable, useTextScale } from './textScale';
export {
  COLUMN_WIDTH,
  fonts,
  MAX_TEXT_SCALE,
  radius,
  space,
  TOUCH_TARGET,
  typography,
} from './tokens';
export { toneColor, tonePair } from './tones';
export { useAppFonts } from './useAppFonts';

const LIGHT = { colors: lightColors, dark: false, shadows };
const DARK = { colors: darkColors, dark: true, shadows };

/** The theme that the system's light or dark setting asks for. */
export const useTheme = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
