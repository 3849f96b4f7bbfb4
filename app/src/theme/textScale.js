import { useWindowDimensions } from 'react-native';

/** How much larger than usual the player has set their text. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A phone scales a face by itself, up to the text's `maxFontSizeMultiplier`. */
export const scalable = (face) => face;
