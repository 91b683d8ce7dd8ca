import { getLocalDateKey, type DateKey } from '@/domain/dateKey';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTimestamp: () => number;
  /** Returns the calendar date in the device's current time zone. */
  getToday: () => DateKey;
}

export const deviceClock: Clock = {
  getTimestamp: () => Date.now(),
  getToday: () => getLocalDateKey(Date.now()),
};
