import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/domain/dateKey';

export interface LocaleSettings {
  getLanguageTag: () => string;
  getFirstWeekday: () => Weekday;
}

export const deviceLocaleSettings: LocaleSettings = {
  getLanguageTag: () => getLocales()[0].languageTag,
  // expo-localization numbers Sunday as 1.
  getFirstWeekday: () => ((getCalendars()[0].firstWeekday ?? 1) - 1) as Weekday,
};
