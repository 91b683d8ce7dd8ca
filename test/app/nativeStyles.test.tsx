import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
// NativeWind does not register React Native's components when NODE_ENV is `test`.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { fontFamilies, palettes } from '@/theme/tokens';

import { getField, getHeading, renderApp } from '../support/app';
import { buildJournal } from '../support/builders';

// A phone gets its styles from NativeWind's compiler, which the browser preview never runs.
beforeAll(() => {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'src/theme/global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
});

test('text classes resolve to the bundled font and its size', async () => {
  await renderApp();
  expect(getHeading('How was your day?')).toHaveStyle({
    fontFamily: fontFamilies.display,
    fontSize: 32,
    lineHeight: 38,
  });
});

test.each(['light', 'dark'])('color classes resolve to the %s palette', async (theme) => {
  const { surface, textMuted } = palettes[theme];

  await renderApp({ journal: buildJournal({ theme }) });

  expect(getField('Note')).toHaveStyle({ backgroundColor: surface.toLowerCase() });
  expect(getField('Note')).toHaveProp('placeholderTextColor', textMuted.toLowerCase());
});
