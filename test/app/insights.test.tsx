import { screen } from '@testing-library/react-native';

import {
  getButton,
  getHeading,
  listEntryRows,
  openTab,
  pressButtons,
  pressChip,
  pressRadio,
  renderApp,
  saveMood,
} from '../support/app';
import {
  buildConsecutiveEntries,
  buildEntry,
  buildJournal,
  getDateBeforeToday,
} from '../support/builders';

const EXERCISE = ['preset-exercise'];

async function openInsights(entries, options) {
  await renderApp({ journal: buildJournal({ entries }), ...options });
  await openTab('Insights');
}

/** Exercise on every other day, the first included. Tagged days are Great and the others Bad. */
function buildAlternatingEntries(dayCount) {
  return buildConsecutiveEntries(
    Array.from({ length: dayCount }, (_, index) =>
      index % 2 === 0 ? { mood: 5, tagIds: EXERCISE } : { mood: 2 },
    ),
  );
}

const oldEntries = [100, 101, 102].map((daysAgo) =>
  buildEntry({ date: getDateBeforeToday(daysAgo) }),
);

test('with fewer than 3 entries, "Check in today" switches to Today', async () => {
  await openInsights(buildAlternatingEntries(2));
  await pressButtons('Check in today');
  expect(getHeading('How was your day?')).toBeOnTheScreen();
});

test('shows a check-in that was saved while the tab was hidden', async () => {
  await openInsights(oldEntries);

  await openTab('Today');
  await saveMood('Great');
  await openTab('Insights');

  expect(screen.getByLabelText('Last 7 days, average 5.0, 1 entry')).toBeOnTheScreen();
});

test('an empty window shows a dash', async () => {
  await openInsights(oldEntries);
  expect(screen.getByLabelText('Last 7 days, no average, 0 entries')).toHaveTextContent(/—/);
});

test('says when no tag stands out', async () => {
  await openInsights(oldEntries);
  expect(screen.getByText('No clear standouts yet.')).toBeOnTheScreen();
});

test('words a negative standout as the specification does', async () => {
  await openInsights(
    buildConsecutiveEntries([
      ...Array(3).fill({ mood: 2, tagIds: ['preset-work'] }),
      ...Array(3).fill({ mood: 4 }),
    ]),
  );
  expect(screen.getByText('Days tagged Work tend to go worse (-2.0).')).toBeOnTheScreen();
});

test('shows both shortfalls of a tag, one per line', async () => {
  await openInsights(buildAlternatingEntries(3));
  expect(screen.getByText('1 more tagged day needed')).toBeOnTheScreen();
  expect(screen.getByText('2 more untagged days needed')).toBeOnTheScreen();
});

test.each([
  [12, 'Could be chance'],
  [14, 'Clear pattern'],
])('after %i days the ranked row and the standout say "%s"', async (dayCount, label) => {
  await openInsights(buildAlternatingEntries(dayCount));
  expect(screen.getAllByText(label)).toHaveLength(2);
});

describe('the trend', () => {
  test('is spoken as one sentence', async () => {
    await openInsights(buildConsecutiveEntries([{ mood: 2 }, { mood: 5 }, { mood: 2 }]));

    expect(
      screen.getByLabelText(
        'Over the last 30 days, with 3 entries, the 7-day average went from 2.0 to 3.0, with a low of 2.0 and a high of 3.5.',
      ),
    ).toBeOnTheScreen();
  });

  test('offers no range for a short journal', async () => {
    await openInsights(buildAlternatingEntries(14));
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('says when the range has too few check-ins', async () => {
    await openInsights(oldEntries);
    expect(
      screen.getByText('A trend shows here once the last 30 days have 3 check-ins.'),
    ).toBeOnTheScreen();
  });

  test('switches to a longer range', async () => {
    await openInsights(oldEntries);
    await pressRadio('Year');
    expect(screen.getByLabelText(/^Over the last 365 days, with 3 entries/)).toBeOnTheScreen();
  });
});

describe('by weekday', () => {
  test("is spoken in the device's week order, without figures for sparse weekdays", async () => {
    await openInsights(buildAlternatingEntries(15), { firstWeekday: 1 });

    expect(
      screen.getByLabelText(/^Average by weekday: Monday too few entries, .*, Sunday 4\.0\.$/),
    ).toBeOnTheScreen();
  });

  test('says when no weekday has enough check-ins', async () => {
    await openInsights(buildAlternatingEntries(14));
    expect(
      screen.getByText('A weekday shows its average once it has 3 check-ins.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Average by weekday/)).toBeNull();
  });
});

describe('the tag detail', () => {
  async function openExercise(dayCount) {
    await openInsights(buildAlternatingEntries(dayCount));
    await pressButtons(/^Exercise, /);
  }

  test('speaks the distribution with and without the tag', async () => {
    await openExercise(7);
    expect(screen.getByLabelText('With: 5.0 over 4 days. 4 Great.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Without: 2.0 over 3 days. 3 Bad.')).toBeOnTheScreen();
  });

  test('compares the day after', async () => {
    await openExercise(7);
    expect(screen.getByText('2.0 after Exercise, 5.0 after other days')).toBeOnTheScreen();
  });

  test('says when the day after has too few pairs', async () => {
    await openExercise(6);
    expect(screen.getByText(/^Shows once 3 days with this tag/)).toBeOnTheScreen();
  });

  test('lists every tagged day, newest first', async () => {
    await openExercise(6);
    expect(listEntryRows()).toEqual(
      ['Yesterday', 'Thu, Jan 21', 'Tue, Jan 19'].map((date) => `${date}, Great. Exercise`),
    );
  });

  test('shows the shortfall after an edit takes the tag under the minimum', async () => {
    await openExercise(6);

    await pressButtons(/^Yesterday, Great/);
    await pressChip('Exercise');
    await pressButtons('Update');

    expect(screen.getByText(/1 more tagged day needed/)).toBeOnTheScreen();
    expect(getButton('Back')).toBeOnTheScreen();
  });
});
