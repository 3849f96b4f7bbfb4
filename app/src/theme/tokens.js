export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = { field: 8, card: 12, chip: 16, pill: 20, sheet: 20, button: 25, round: 999 };

export const TOUCH_TARGET = 44;

/** Text follows the player's chosen size up to this multiple. */
export const MAX_TEXT_SCALE = 2;

/** On a wide screen the app is one column of this width. */
export const COLUMN_WIDTH = 560;

// Each weight is its own family: Android does not pick a bundled file by `fontWeight`.
export const fonts = {
  regular: 'NunitoSans_400Regular',
  semibold: 'NunitoSans_600SemiBold',
  bold: 'NunitoSans_700Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  title: face(fonts.bold, 24, 32),
  headline: face(fonts.bold, 22, 28),
  bar: face(fonts.bold, 20, 26),
  heading: face(fonts.bold, 18, 24),
  strong: face(fonts.bold, 16, 22),
  label: face(fonts.semibold, 16, 22),
  body: face(fonts.regular, 16, 22),
  smallStrong: face(fonts.bold, 14, 20),
  small: face(fonts.regular, 14, 20),
  captionStrong: face(fonts.bold, 12, 16),
  caption: face(fonts.regular, 12, 16),
};

export const shadows = {
  row: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.3)' },
};
