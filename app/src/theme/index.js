import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palettes';
import { shadows } from './tokens';

export { useLargeText } from './largeText';
export { scalable } from './textScale';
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

const ThemeContext = createContext(LIGHT);

/** Listens to the system once, for the thousands of texts and icons under it. */
export function ThemeProvider({ children }) {
  return <ThemeContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>;
}

/** The theme that the system's light or dark setting asks for. */
export const useTheme = () => useContext(ThemeContext);
