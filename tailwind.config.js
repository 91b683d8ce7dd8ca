const { fontFamilies, palettes, radii, textStyles } = require('./src/theme/tokens');

function mapValues(record, transform) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, transform(value, name)]),
  );
}

function toCssVariables(palette) {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // React Native for Web has its own reset, and a phone has none.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(palettes.light, (_, name) => `var(--${name})`),
    },
    fontSize: mapValues(textStyles, ({ size, lineHeight }) => [`${size}px`, `${lineHeight}px`]),
    extend: {
      fontFamily: fontFamilies,
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      // No line height: iOS draws the text of a single-line input off center with one.
      fontSize: { input: `${textStyles.body.size}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(palettes.light),
        '.dark:root': toCssVariables(palettes.dark),
      }),
  ],
};
