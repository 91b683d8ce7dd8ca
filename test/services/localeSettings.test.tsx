import { getCalendars, Weekday } from 'expo-localization';

import { deviceLocaleSettings } from '@/services/localeSettings';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  ['SUNDAY', 0],
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('a calendar that starts on %s has the first weekday %i', (weekdayName, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday[weekdayName] }]);
  expect(deviceLocaleSettings.getFirstWeekday()).toBe(expected);
});
