import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { headerCircleOpacity, palettes } from '@/theme/tokens';

extend([a11yPlugin]);

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...NEUTRAL_BACKGROUNDS, 'primarySoft', 'dangerSoft'],
  textMuted: [...NEUTRAL_BACKGROUNDS, 'primarySoft', 'dangerSoft'],
  primary: [...NEUTRAL_BACKGROUNDS, 'primarySoft'],
  danger: [...NEUTRAL_BACKGROUNDS, 'dangerSoft'],
  onPrimary: ['primary', 'danger'],
  background: ['text'],
  onMood: ['mood1', 'mood2', 'mood3', 'mood4'],
  onMood5: ['mood5'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

function blendColors(base, overlay, opacity) {
  const [baseRgb, overlayRgb] = [base, overlay].map((color) => colord(color).toRgb());
  const blendChannel = (channel) =>
    baseRgb[channel] * (1 - opacity) + overlayRgb[channel] * opacity;
  return { r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') };
}

describe.each(Object.entries(palettes))('the %s theme', (_, palette) => {
  test.each(TOKEN_PAIRS)('%s on %s has 4.5:1', (textColor, background) => {
    expect(colord(palette[textColor]).contrast(palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([1, 2, 3, 4, 5])(
    'text that scrolls over the header circle of mood %i has 4.5:1',
    (mood) => {
      const circle = blendColors(
        palette.background,
        palette[`mood${mood}`],
        headerCircleOpacity.tinted,
      );
      for (const textColor of ['text', 'textMuted', 'primary']) {
        expect(colord(palette[textColor]).contrast(circle)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );
});
