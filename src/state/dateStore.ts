import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDateFormatter, type DateFormatter } from '@/domain/dateFormat';
import type { DateKey, Weekday } from '@/domain/dateKey';
import type { AppServices } from '@/services/appServices';

interface DateState {
  today: DateKey;
  firstWeekday: Weekday;
  languageTag: string;
  formatter: DateFormatter;
  /** Reads the clock and the locale settings again, and returns today's date. */
  refreshToday: () => DateKey;
}

export type DateStore = StoreApi<DateState>;

/** The app's one source of today's date. */
export function createDateStore({ clock, localeSettings }: AppServices): DateStore {
  return createStore((set, get) => ({
    today: clock.getToday(),
    firstWeekday: localeSettings.getFirstWeekday(),
    languageTag: localeSettings.getLanguageTag(),
    formatter: createDateFormatter(localeSettings.getLanguageTag()),

    refreshToday: () => {
      const languageTag = localeSettings.getLanguageTag();
      if (languageTag !== get().languageTag) {
        set({ languageTag, formatter: createDateFormatter(languageTag) });
      }
      set({ today: clock.getToday(), firstWeekday: localeSettings.getFirstWeekday() });
      return get().today;
    },
  }));
}
