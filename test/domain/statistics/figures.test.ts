import { computeAverage } from '@/domain/statistics/averages';
import { formatDifference, getNearestMood } from '@/domain/statistics/rounding';
import { computeTagDetail } from '@/domain/statistics/tagDetail';
import { computeTagStats, rankTagStats, selectStandouts } from '@/domain/statistics/tagStats';
import { computeTrend, listTrendRanges } from '@/domain/statistics/trend';
import { computeWeekdayStats } from '@/domain/statistics/weekdays';

import {
  buildConsecutiveEntries,
  buildEntry,
  buildTag,
  getDateBeforeToday,
  TODAY,
} from '../../support/builders';

const tag = buildTag('Walk');

function buildRankedStats(rows) {
  return rankTagStats(
    rows.map(([name, diff, withCount = 3]) => ({ name, diff, withCount, qualifies: true })),
  );
}

const listNames = (stats) => stats.map((stat) => stat.name);

/** Each row is the days before today, the mood, and whether the day has the tag. */
function buildEntries(rows) {
  return rows.map(([daysAgo, mood, isTagged]) =>
    buildEntry({ date: getDateBeforeToday(daysAgo), mood, tagIds: isTagged ? [tag.id] : [] }),
  );
}

test.each([
  [[1, 1, 1], [1, 1, 1, 2], 1.0, 1.3, '-0.3'],
  [[1, 2, 2, 2, 2], [2, 2, 2, 3], 1.8, 2.3, '-0.5'],
  [[3, 3, 4], [3, 3, 3, 3, 3, 4, 4, 4], 3.3, 3.4, '0.0'],
  [[5, 4, 4], [4, 4, 3], 4.3, 3.7, '+0.7'],
])('compares %j with %j', (withMoods, withoutMoods, withAvg, withoutAvg, diffText) => {
  const entries = buildConsecutiveEntries([
    ...withMoods.map((mood) => ({ mood, tagIds: [tag.id] })),
    ...withoutMoods.map((mood) => ({ mood })),
  ]);

  const [stat] = computeTagStats(entries, [tag]);

  expect([stat.withAvg, stat.withoutAvg, formatDifference(stat.diff)]).toEqual([
    withAvg,
    withoutAvg,
    diffText,
  ]);
});

test('twenty entries that sum to 87 average 4.4', () => {
  const entries = buildConsecutiveEntries([
    ...Array(7).fill({ mood: 5 }),
    ...Array(13).fill({ mood: 4 }),
  ]);
  expect(computeAverage(entries, TODAY, 30).avg).toBe(4.4);
});

test('an average of 3.5 gets the Good face', () => {
  expect([3.4, 3.5].map(getNearestMood)).toEqual([3, 4]);
});

test('a future entry counts in a tag comparison', () => {
  expect(computeTagStats(buildEntries([[-1, 4, true]]), [tag])[0].withCount).toBe(1);
});

test('ranks by difference, then tagged days, then name', () => {
  const ranked = buildRankedStats([
    ['Low', -1],
    ['b', 0.4],
    ['A', 0.4],
    ['Frequent', 0.4, 9],
    ['High', 1],
  ]);
  expect(listNames(ranked)).toEqual(['High', 'Frequent', 'A', 'b', 'Low']);
});

test.each([
  [
    'two positives, then the most negative',
    [
      ['A', 2],
      ['B', 1],
      ['C', 0.9],
      ['D', -0.6],
      ['E', -1],
    ],
    ['A', 'B', 'E'],
  ],
  [
    'no third positive without a negative',
    [
      ['A', 2],
      ['B', 1],
      ['C', 0.9],
    ],
    ['A', 'B'],
  ],
  [
    'differences of exactly 0.5',
    [
      ['A', 0.5],
      ['B', -0.5],
    ],
    ['A', 'B'],
  ],
  [
    'nothing under 0.5',
    [
      ['A', 0.4],
      ['B', -0.4],
    ],
    [],
  ],
  [
    'the equally negative tag with more days',
    [
      ['A', -1, 3],
      ['B', -1, 8],
    ],
    ['B'],
  ],
  [
    'the first by name among equal negatives',
    [
      ['B', -1],
      ['A', -1],
    ],
    ['A'],
  ],
])('the standouts are %s', (_, rows, expectedNames) => {
  expect(listNames(selectStandouts(buildRankedStats(rows)))).toEqual(expectedNames);
});

test('the day after counts only pairs of consecutive days', () => {
  // After a tagged day: 2, 5, 4. After an untagged day: 3, 1, 1. Day 6 follows a gap.
  const entries = buildEntries([
    [10, 3, true],
    [9, 2, false],
    [8, 3, true],
    [6, 5, true],
    [5, 5, true],
    [4, 4, false],
    [3, 1, false],
    [2, 1, false],
  ]);

  expect(computeTagDetail(entries, tag.id).dayAfter).toMatchObject({
    withAvg: 3.7,
    withoutAvg: 1.7,
    diff: 2,
    withCount: 3,
    withoutCount: 3,
    qualifies: true,
  });
});

describe('the trend', () => {
  const { days } = computeTrend(
    buildEntries([
      [31, 1],
      [29, 4],
      [10, 5],
      [9, 2],
    ]),
    TODAY,
    30,
  );

  test("the first day's average includes days before the range", () => {
    expect(days[0]).toEqual({ mood: 4, trailingAverage: 2.5 });
  });

  test('a missing day has no mood and does not lower the average', () => {
    expect(days[21]).toEqual({ mood: null, trailingAverage: 3.5 });
  });

  test('the average ends seven days after the last entry', () => {
    expect(days.slice(25, 28).map((day) => day.trailingAverage)).toEqual([3.5, 2, null]);
  });

  test.each([
    [30, [30]],
    [31, [30, 90]],
    [90, [30, 90]],
    [91, [30, 90, 365]],
  ])('a journal of %i days is offered the ranges %j', (dayCount, expectedRanges) => {
    expect(listTrendRanges(buildEntries([[dayCount - 1, 3]]), TODAY)).toEqual(expectedRanges);
  });
});

test('a weekday has a figure from its third entry', () => {
  // Three Sundays and two Saturdays.
  const stats = computeWeekdayStats(
    buildEntries([
      [14, 5],
      [8, 1],
      [7, 4],
      [1, 1],
      [0, 4],
    ]),
    6,
  );

  expect(stats.slice(0, 2)).toEqual([
    { weekday: 6, avg: null },
    { weekday: 0, avg: 4.3 },
  ]);
});
