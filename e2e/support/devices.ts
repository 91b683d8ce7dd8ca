import { textStyles } from '@/theme/tokens';

export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 1 },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 1 },
  smallLargeText: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 2 },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, textScale: 1 },
};

/** A browser ignores the system text size, so each style is scaled as a phone would, up to its cap. */
function buildTextScaleCss(textScale) {
  const rules = Object.entries(textStyles).map(([name, { size, lineHeight, maxScale }]) => {
    const scale = Math.min(textScale, maxScale);
    return `.text-${name} { font-size: ${size * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  return [
    ...rules,
    `.text-input { font-size: ${textStyles.body.size * textScale}px !important; }`,
  ].join('\n');
}

/** Call before opening the app. */
export async function emulateDevice(page, { width, height, insets, textScale }) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, buildTextScaleCss(textScale));
}
