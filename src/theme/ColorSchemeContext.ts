import { createContext, use } from 'react';

import { palettes, type ColorScheme, type Palette } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For colors that a class cannot set: SVG fills, icons and animated values. */
export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
