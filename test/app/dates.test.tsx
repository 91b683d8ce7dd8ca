import { screen, within } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import {
  advanceTime,
  enterText,
  getButton,
  getCellColor,
  getField,
  listEntryRows,
  openTab,
  pressButtons,
  pressRadio,
  renderApp,
  resumeApp,
  saveMood,
} from '../support/app';
import { buildEntry, buildJournal } from '../support/builders';

const BEFORE_MIDNIGHT = '2027-01-24T23:59:30Z';
const AFTER_MIDNIGHT = Date.parse('2027-01-25T00:00:00Z');

function buildJournalOfMoods(moodByDate) {
  return buildJournal({
    entries: Object.entries(moodByDate).map(([date, mood]) => buildEntry({ date, mood })),
  });
}

describe('rollover', () => {
  test.each([
    ['at midnight', () => advanceTime(30_000)],
    ['on return to the foreground', resumeApp],
    ['on focus', () => openTab('Calendar').then(() => openTab('Today'))],
  ])('an untouched form shows the new day %s', async (_, triggerRefresh) => {
    const { clock } = await renderApp({ time: BEFORE_MIDNIGHT });
    await saveMood('Good');

    clock.timestamp = AFTER_MIDNIGHT;
    await triggerRefresh();

    expect(screen.getByText('Monday, January 25')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('keeps unsaved input', async () => {
    const { clock } = await renderApp({ time: BEFORE_MIDNIGHT });
    enterText('Note', 'Still awake');

    clock.timestamp = AFTER_MIDNIGHT;
    await advanceTime(30_000);

    expect(screen.getByText('Monday, January 25')).toBeOnTheScreen();
    expect(getField('Note')).toHaveDisplayValue('Still awake');
  });

  describe('with input from before midnight', () => {
    async function carryInputOverMidnight() {
      const { clock } = await renderApp({ time: BEFORE_MIDNIGHT });
      await pressRadio('Good');
      clock.timestamp = AFTER_MIDNIGHT;
      await resumeApp();
    }

    test('says when the input was started', async () => {
      await carryInputOverMidnight();
      expect(screen.getByText(/^You started this on Sunday, January 24/)).toBeOnTheScreen();
    });

    test('"Clear it" empties the form', async () => {
      await carryInputOverMidnight();
      await pressButtons('Clear it');
      expect(getButton('Save')).toBeDisabled();
    });

    test('does not show the notice for an edit made after saving', async () => {
      await carryInputOverMidnight();
      await pressButtons('Save');
      await pressRadio('Bad');
      expect(screen.queryByText(/^You started this/)).toBeNull();
    });
  });

  test('a save just after midnight stores and shows the new date', async () => {
    const { clock, storage } = await renderApp({ time: BEFORE_MIDNIGHT });
    await pressRadio('Good');

    clock.timestamp = AFTER_MIDNIGHT;
    await pressButtons('Save');

    expect(storage.journal.entries).toMatchObject([{ date: '2027-01-25' }]);
    expect(screen.getByText('Monday, January 25')).toBeOnTheScreen();
  });

  test.each([
    ['copy the entry shown into the next day', AFTER_MIDNIGHT],
    ['overwrite the previous day after the clock went back', Date.parse('2027-01-23T12:00:00Z')],
  ])('Update does not %s', async (_, timestamp) => {
    const journal = buildJournalOfMoods({ '2027-01-23': 1, '2027-01-24': 5 });
    const { clock, storage } = await renderApp({ journal, time: BEFORE_MIDNIGHT });

    clock.timestamp = timestamp;
    await pressButtons('Update');

    expect(screen.getByRole('alert')).toHaveTextContent(/The date has just changed/);
    expect(storage.journal).toEqual(journal);
  });

  test('moves Calendar to the new month after the current one was chosen in the year view', async () => {
    const { clock } = await renderApp({ journal: buildJournalOfMoods({ '2027-01-24': 5 }) });
    await openTab('Calendar');
    await pressButtons('Year view', /^January 2027/);

    clock.timestamp = Date.parse('2027-02-01T08:00:00Z');
    await resumeApp();

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  test('moves the ring on Calendar', async () => {
    const { clock } = await renderApp({ time: BEFORE_MIDNIGHT });
    await openTab('Calendar');

    clock.timestamp = AFTER_MIDNIGHT;
    await resumeApp();

    expect(within(getButton(/January 25, 2027/)).getByTestId('today-ring')).toBeOnTheScreen();
  });

  test('moves the averages on Insights', async () => {
    const journal = buildJournalOfMoods({ '2027-01-18': 1, '2027-01-23': 4, '2027-01-24': 4 });
    const { clock } = await renderApp({ journal, time: BEFORE_MIDNIGHT });
    await openTab('Insights');

    clock.timestamp = AFTER_MIDNIGHT;
    await resumeApp();

    expect(screen.getByLabelText('Last 7 days, average 4.0, 2 entries')).toBeOnTheScreen();
  });
});

test.each([
  ['Europe/Berlin', '2024-06-03T01:37:00+02:00'],
  ['America/Los_Angeles', '2024-06-03T23:30:00-07:00'],
])('in %s at %s the key, cell and row all say June 3', async (timeZone, time) => {
  const { storage } = await renderApp({ timeZone, time });

  await saveMood('Good');
  await openTab('Calendar');
  await pressButtons('Today, Good');

  expect(storage.journal.entries[0].date).toBe('2024-06-03');
  expect(screen.getByRole('heading', { name: 'June 3, 2024' })).toBeOnTheScreen();
  await pressButtons('Close');
  expect(getButton('Monday, June 3, 2024, Good')).toBeOnTheScreen();
});

describe('after travel west', () => {
  async function saveInTokyoThenHonolulu() {
    const journal = buildJournalOfMoods({ '2026-01-01': 3 });
    const services = await renderApp({
      journal,
      timeZone: 'Asia/Tokyo',
      time: '2026-03-10T08:00:00+09:00',
    });
    await saveMood('Good');
    Object.assign(services.clock, {
      timeZone: 'Pacific/Honolulu',
      timestamp: Date.parse('2026-03-09T21:00:00-10:00'),
    });
    await resumeApp();
    await saveMood('Bad');
  }

  test('both entries are listed under their own dates', async () => {
    await saveInTokyoThenHonolulu();
    await openTab('Calendar');
    expect(listEntryRows().slice(0, 2)).toEqual(['Tue, Mar 10, Good', 'Today, Bad']);
  });

  test('the future entry is colored but does not open', async () => {
    await saveInTokyoThenHonolulu();
    await openTab('Calendar');

    expect(getCellColor('2026-03-10')).toBe(palettes.light.mood4);
    expect(getButton('Tuesday, March 10, 2026, Good')).toBeDisabled();
    expect(getButton('Tue, Mar 10, Good')).toBeDisabled();
  });

  test('the future entry is outside the 7-day window', async () => {
    await saveInTokyoThenHonolulu();
    await openTab('Insights');
    expect(screen.getByLabelText('Last 7 days, average 2.0, 1 entry')).toBeOnTheScreen();
  });
});

test('a day with no midnight can be saved', async () => {
  const { storage } = await renderApp({
    timeZone: 'America/Santiago',
    time: '2026-09-06T01:00:00-03:00',
  });
  await saveMood('Good');
  expect(storage.journal.entries[0].date).toBe('2026-09-06');
});

test.each(['00:00', '23:59'])(
  'the windows span a clock change at %s in New York',
  async (clockTime) => {
    const journal = buildJournalOfMoods({
      '2026-03-03': 5,
      '2026-03-02': 1,
      '2026-02-08': 3,
      '2026-02-07': 1,
    });
    await renderApp({
      journal,
      timeZone: 'America/New_York',
      time: `2026-03-09T${clockTime}:00-04:00`,
    });

    await openTab('Insights');

    expect(screen.getByLabelText('Last 7 days, average 5.0, 1 entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 30 days, average 3.0, 3 entries')).toBeOnTheScreen();
  },
);

test("dates are displayed in the device's locale", async () => {
  await renderApp({ languageTag: 'de-DE' });
  expect(screen.getByText('Sonntag, 24. Januar')).toBeOnTheScreen();
});

test("the week starts on the device's first weekday", async () => {
  await renderApp({ languageTag: 'en-DE', firstWeekday: 1, time: '2026-02-10T12:00:00Z' });
  await openTab('Calendar');

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

  expect(initials.map((initial) => initial.props.children).join('')).toBe('MTWTFSS');
});
