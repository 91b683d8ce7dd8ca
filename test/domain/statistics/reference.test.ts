import * as fc from 'fast-check';

import { computeAverage } from '@/domain/statistics/averages';
import { computeTagDetail } from '@/domain/statistics/tagDetail';
import { computeTagStats } from '@/domain/statistics/tagStats';
import { computeTrend } from '@/domain/statistics/trend';
import { computeWeekdayStats } from '@/domain/statistics/weekdays';

import { buildEntry, buildTag, getDateBeforeToday, TODAY } from '../../support/builders';
import {
  computeReferenceAverage,
  computeReferenceComparison,
} from '../../support/referenceStatistics';

const tag = buildTag('Walk');

/** Runs of days with gaps, some in the future. The tag lifts the mood, so both evidence labels occur. */
const entriesArbitrary = fc
  .array(
    fc.record({
      gap: fc.nat(2),
      length: fc.integer({ min: 1, max: 4 }),
      mood: fc.integer({ min: 1, max: 4 }),
      lift: fc.nat(3),
      isTagged: fc.boolean(),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((runs) => {
    let daysAgo = -3;
    const entries = runs.flatMap(({ gap, length, mood, lift, isTagged }) => {
      daysAgo += gap;
      return Array.from({ length }, () => {
        daysAgo += 1;
        const overrides = isTagged
          ? { mood: Math.min(5, mood + lift), tagIds: [tag.id] }
          : { mood };
        return buildEntry({ date: getDateBeforeToday(daysAgo), daysAgo, ...overrides });
      });
    });
    return entries.reverse();
  });

function assertForAllEntries(checkEntries) {
  fc.assert(fc.property(entriesArbitrary, checkEntries), { seed: 7, numRuns: 300 });
}

const listMoods = (entries) => entries.map((entry) => entry.mood);
const hasTag = (entry) => entry.tagIds.includes(tag.id);

function computeWindowAverage(entries, lastDaysAgo, dayCount) {
  return computeReferenceAverage(
    listMoods(
      entries.filter(({ daysAgo }) => daysAgo >= lastDaysAgo && daysAgo < lastDaysAgo + dayCount),
    ),
  );
}

test('a tag comparison equals the reference, with both evidence labels', () => {
  const evidenceValues = new Set();

  assertForAllEntries((entries) => {
    const expected = computeReferenceComparison(listMoods(entries), entries.map(hasTag));
    evidenceValues.add(expected.isClearPattern);
    expect(computeTagStats(entries, [tag])[0]).toMatchObject(expected);
    expect(computeTagDetail(entries, tag.id).sameDay).toEqual(expected);
  });

  expect(evidenceValues.size).toBe(2);
});

test('the day after equals the reference', () => {
  assertForAllEntries((entries) => {
    const findPrevious = (entry) => entries.find(({ daysAgo }) => daysAgo === entry.daysAgo + 1);
    const nextDays = entries.filter(findPrevious);

    expect(computeTagDetail(entries, tag.id).dayAfter).toEqual(
      computeReferenceComparison(listMoods(nextDays), nextDays.map(findPrevious).map(hasTag)),
    );
  });
});

test.each([7, 30])('the %i-day average equals the reference', (windowDays) => {
  assertForAllEntries((entries) => {
    expect(computeAverage(entries, TODAY, windowDays).avg).toBe(
      computeWindowAverage(entries, 0, windowDays),
    );
  });
});

test('the trailing averages equal the reference', () => {
  assertForAllEntries((entries) => {
    const expected = Array.from({ length: 30 }, (_, index) =>
      computeWindowAverage(entries, 29 - index, 7),
    );
    expect(computeTrend(entries, TODAY, 30).days.map((day) => day.trailingAverage)).toEqual(
      expected,
    );
  });
});

test('the weekday averages equal the reference', () => {
  assertForAllEntries((entries) => {
    // Today is a Sunday.
    const expected = [0, 1, 2, 3, 4, 5, 6].map((weekday) => {
      const moods = listMoods(entries.filter(({ daysAgo }) => (daysAgo + weekday) % 7 === 0));
      return { weekday, avg: moods.length < 3 ? null : computeReferenceAverage(moods) };
    });
    expect(computeWeekdayStats(entries, 0)).toEqual(expected);
  });
});
