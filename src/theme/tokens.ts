const lightPalette = {
  background: '#FAF8F3',
  surface: '#FFFFFF',
  surfaceFaint: '#F9F7F2',
  surfaceMuted: '#F1EEE5',
  border: '#E4DFD2',
  outline: '#8F9184',
  text: '#2B2F28',
  textMuted: '#62665B',
  primary: '#40694A',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6EEE4',
  danger: '#A83E30',
  dangerSoft: '#FBE9E5',
  neutralBar: '#B9BAAE',
  selection: '#40694A55',
  scrim: '#00000075',
  mood1: '#E57366',
  mood2: '#F2A765',
  mood3: '#F3D77A',
  mood4: '#B1D497',
  mood5: '#3F7D52',
  onMood: '#241A12',
  onMood5: '#FFFFFF',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  background: '#111512',
  surface: '#1A201C',
  surfaceFaint: '#1F2621',
  surfaceMuted: '#242C26',
  border: '#2C362F',
  outline: '#68746A',
  text: '#ECEEE6',
  textMuted: '#A3AC9F',
  primary: '#B4D2AE',
  onPrimary: '#111A12',
  primarySoft: '#233127',
  danger: '#F0AC9F',
  dangerSoft: '#3A211D',
  neutralBar: '#4B554D',
  selection: '#B4D2AE55',
  scrim: '#000000A6',
  mood1: '#D66B60',
  mood2: '#D8935A',
  mood3: '#D2BA6A',
  mood4: '#96BC80',
  mood5: '#38774C',
  onMood: '#18110B',
  onMood5: '#FFFFFF',
};

export const palettes = { light: lightPalette, dark: darkPalette };

export type ColorScheme = keyof typeof palettes;

/** One family per weight, because `fontWeight` does not select a custom font on Android. */
export const fontFamilies = {
  display: 'Fraunces_500Medium',
  regular: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
};

/**
 * `maxScale` caps the system text size. Large styles grow less, and `dense` is for text inside a
 * fixed grid (day cells, tab bar, chart axes).
 */
export const textStyles = {
  metric: { size: 40, lineHeight: 46, maxScale: 1.3 },
  title: { size: 32, lineHeight: 38, maxScale: 1.2 },
  subtitle: { size: 26, lineHeight: 32, maxScale: 1.4 },
  heading: { size: 20, lineHeight: 26, maxScale: 1.6 },
  body: { size: 16, lineHeight: 22, maxScale: 2 },
  label: { size: 15, lineHeight: 22, maxScale: 2 },
  caption: { size: 13, lineHeight: 18, maxScale: 2 },
  eyebrow: { size: 12, lineHeight: 16, maxScale: 2 },
  dense: { size: 13, lineHeight: 16, maxScale: 1.25 },
};

export type TextVariant = keyof typeof textStyles;

export const radii = { card: 24, row: 20, input: 16, cell: 14 };

export const layout = { screenPadding: 16, contentMaxWidth: 560, tabBarHeight: 60 };

/** Milliseconds. */
export const durations = { short: 140, medium: 220, long: 340 };

/** The circle behind Today's header: `primary` while idle, then the chosen mood's color. */
export const headerCircleOpacity = { idle: 0.08, tinted: 0.16 };
