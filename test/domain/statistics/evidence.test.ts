import { measureDetectionRate, measureFalsePatternRate } from '../../../dev/evidenceSimulation';

describe.each([0, 0.6])('with a day-to-day persistence of %d', (persistence) => {
  test.each([30, 90, 365])(
    'at most one in twenty noise journals of %i entries has a clear pattern',
    (entryCount) => {
      expect(
        measureFalsePatternRate({ entryCount, journalCount: 400, persistence, seed: 1 }),
      ).toBeLessThanOrEqual(0.05);
    },
  );

  test('a true +0.8 is found in at least 94% of one-year journals', () => {
    expect(
      measureDetectionRate({ entryCount: 365, journalCount: 400, persistence, seed: 1 }),
    ).toBeGreaterThanOrEqual(0.94);
  });
});
