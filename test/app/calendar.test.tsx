import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  getButton,
  getHeading,
  listEntryRows,
  openTab,
  pressButtons,
  queryButton,
  renderApp,
} from '../support/app';
import { buildConsecutiveEntries, buildEntry, buildJournal } from '../support/builders';

async function openCalendar(entries = []) {
  await renderApp({ journal: buildJournal({ entries }) });
  await openTab('Calendar');
}

async function swipeMonth(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ state: State.END, translationX }]),
  );
}

describe('without entries', () => {
  test('the button of the empty state switches to Today', async () => {
    await openCalendar();
    expect(screen.getByText('No check-ins yet. Start on the Today tab.')).toBeOnTheScreen();

    await pressButtons('Go to Today');

    expect(getHeading('How was your day?')).toBeOnTheScreen();
  });

  test('a link opens Import', async () => {
    await openCalendar();
    await pressButtons('Import from another app');
    expect(getButton('Choose a file')).toBeOnTheScreen();
  });

  test('both arrows are disabled', async () => {
    await openCalendar();
    expect(getButton('Previous month')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('there is no year view', async () => {
    await openCalendar();
    expect(queryButton('Year view')).toBeNull();
  });
});

describe('months', () => {
  const decemberEntry = buildEntry({ date: '2026-12-31' });

  test("Previous stops at the first entry's month", async () => {
    await openCalendar([decemberEntry]);

    await pressButtons('Previous month');

    expect(getHeading('December 2026')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
  });

  test('Next stops at the current month', async () => {
    await openCalendar([decemberEntry]);

    await pressButtons('Previous month', 'Next month');

    expect(getHeading('January 2027')).toBeOnTheScreen();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('a screen reader announces the new month', async () => {
    await openCalendar([decemberEntry]);
    await pressButtons('Previous month');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('December 2026');
  });

  test('a swipe to the right shows the previous month', async () => {
    await openCalendar([decemberEntry]);
    await swipeMonth(120);
    expect(getHeading('December 2026')).toBeOnTheScreen();
  });

  test("deleting the first month's only entry moves back within the bounds", async () => {
    await openCalendar([decemberEntry]);

    await pressButtons(
      'Previous month',
      'Thursday, December 31, 2026, Okay',
      'Delete entry',
      'Delete',
    );

    expect(getHeading('January 2027')).toBeOnTheScreen();
  });

  test('the mood counts cover only the month shown', async () => {
    await openCalendar([
      decemberEntry,
      ...buildConsecutiveEntries([{ mood: 5 }, { mood: 1 }, { mood: 5 }]),
    ]);
    expect(screen.getByLabelText('January 2027: 1 Awful, 2 Great')).toBeOnTheScreen();
  });
});

describe('recent check-ins', () => {
  test('are the newest 60, newest first', async () => {
    await openCalendar(buildConsecutiveEntries(Array(70).fill({})));

    const rows = listEntryRows();

    expect([rows.length, rows[0], rows[59]]).toEqual([60, 'Today, Okay', 'Nov 26, 2026, Okay']);
  });

  test('show three tags and the number of others', async () => {
    const tagIds = ['food', 'social', 'work', 'exercise', 'sleep'].map((name) => `preset-${name}`);
    await openCalendar([buildEntry({ tagIds })]);

    expect(getButton(/^Today, Okay/)).toHaveTextContent('TodayOkaySleepExerciseWork+2');
  });
});

describe('the year view', () => {
  const entries = [
    buildEntry({ date: '2025-03-01', mood: 2 }),
    buildEntry({ date: '2025-03-02', mood: 5 }),
    buildEntry({ date: '2025-12-31', mood: 5 }),
    buildEntry({ date: '2027-01-01', mood: 1 }),
  ];

  async function openYear(stepCount) {
    await openCalendar(entries);
    await pressButtons('Year view', ...Array(stepCount).fill('Previous year'));
  }

  test("speaks the year's average and distribution", async () => {
    await openYear(2);
    expect(screen.getByLabelText('3 entries, average 4.0. 1 Bad, 2 Great.')).toBeOnTheScreen();
  });

  test('opens a tapped month in Calendar', async () => {
    await openYear(2);
    await pressButtons('March 2025, 2 entries, average 3.5');
    expect(getHeading('March 2025')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Next year'],
    [0, 'February 2027, no entries'],
    [2, 'Previous year'],
    [2, 'February 2025, no entries'],
  ])('%i years back, "%s" is out of bounds', async (stepCount, name) => {
    await openYear(stepCount);
    expect(getButton(name)).toBeDisabled();
  });

  test('says when a year has no entries', async () => {
    await openYear(1);
    expect(screen.getByText('No entries in 2026.')).toBeOnTheScreen();
  });
});
