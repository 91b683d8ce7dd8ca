import { millisecondsInMinute } from 'date-fns/constants';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { DateFormatter } from '@/domain/dateFormat';
import type { DateKey, Weekday } from '@/domain/dateKey';

import { createDateStore, type DateStore } from './dateStore';
import { useServices } from './servicesContext';
import { useRequiredContext } from './useRequiredContext';

const DateContext = createContext<DateStore | null>(null);

export function DateProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createDateStore(services));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    // Midnight is a minute boundary in every time zone, also on a day when the clocks change.
    function scheduleRefresh(): void {
      clearTimeout(timeoutId);
      const delay = millisecondsInMinute - (services.clock.getTimestamp() % millisecondsInMinute);
      timeoutId = setTimeout(refreshAndReschedule, delay);
    }

    function refreshAndReschedule(): void {
      store.getState().refreshToday();
      scheduleRefresh();
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAndReschedule();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [services, store]);

  return <DateContext value={store}>{children}</DateContext>;
}

function useDateStore(): DateStore {
  return useRequiredContext(DateContext, 'DateContext');
}

export function useToday(): DateKey {
  return useStore(useDateStore(), (state) => state.today);
}

export function useRefreshToday(): () => DateKey {
  return useDateStore().getState().refreshToday;
}

export function useFirstWeekday(): Weekday {
  return useStore(useDateStore(), (state) => state.firstWeekday);
}

export function useDateFormatter(): DateFormatter {
  return useStore(useDateStore(), (state) => state.formatter);
}
