import { getDocumentAsync } from 'expo-document-picker';
import { colorScheme } from 'nativewind';

import type { Weekday } from '@/domain/dateKey';
import type { ThemePreference } from '@/domain/journal';
import type { Appearance } from '@/services/appearance';
import type { AppServices } from '@/services/appServices';
import type { FileAccess } from '@/services/fileAccess';
import { deviceKeyValueStorage } from '@/services/keyValueStorage';
import type { LocaleSettings } from '@/services/localeSettings';

import { createKeyValueRecoveryFiles } from './keyValueRecoveryFiles';

const browserFileAccess: FileAccess = {
  pickFile: async (maxByteCount) => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  saveFile: ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve('saved');
  },
};

const browserLocaleSettings: LocaleSettings = {
  getLanguageTag: () => navigator.language,
  // `firstDay` is 7 for Sunday. Firefox has no `getWeekInfo`.
  getFirstWeekday: () => {
    const locale: { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
      navigator.language,
    );
    return ((locale.getWeekInfo?.().firstDay ?? 7) % 7) as Weekday;
  },
};

/** In a browser, NativeWind needs the resolved scheme: `system` only removes its dark class. */
function createBrowserAppearance(): Appearance {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');

  function applyTheme(theme: ThemePreference): void {
    const systemScheme = darkQuery.matches ? 'dark' : 'light';
    colorScheme.set(theme === 'system' ? systemScheme : theme);
    darkQuery.onchange = () => applyTheme(theme);
  }

  applyTheme('system');
  return { applyTheme };
}

export function createBrowserServices(): Partial<AppServices> {
  return {
    recoveryFiles: createKeyValueRecoveryFiles(deviceKeyValueStorage),
    fileAccess: browserFileAccess,
    localeSettings: browserLocaleSettings,
    appearance: createBrowserAppearance(),
  };
}
