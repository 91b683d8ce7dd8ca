import { execFileSync } from 'node:child_process';

// A process reads TZ once, so each case runs the probe in its own.
let probeSource;

beforeAll(() => {
  probeSource = execFileSync('npx', [
    'esbuild',
    'test/support/timeZoneProbe.ts',
    '--bundle',
    '--platform=node',
  ]);
});

test.each([
  ['Europe/Berlin', '2024-06-03T01:37+02:00', 'June 3, 2024', 30, '2024-06-02'],
  ['America/Los_Angeles', '2024-06-03T23:30-07:00', 'June 3, 2024', 30, '2024-06-02'],
  ['Europe/Berlin', '2025-10-27T00:00+01:00', 'October 27, 2025', 31, '2025-10-26'],
  ['America/Santiago', '2026-09-06T01:00-03:00', 'September 6, 2026', 30, '2026-09-05'],
  ['America/New_York', '2026-03-09T00:00-04:00', 'March 9, 2026', 31, '2026-03-08'],
  ['Pacific/Kiritimati', '2027-01-01T00:10+14:00', 'January 1, 2027', 31, '2026-12-31'],
  ['Pacific/Apia', '2011-12-31T12:00+14:00', 'December 31, 2011', 31, '2011-12-30'],
])(
  'a device in %s at %s gets its local date and a whole month',
  (timeZone, time, label, cellCount, previousDate) => {
    const today = time.slice(0, 10);

    const output = execFileSync(process.execPath, ['-', time, today], {
      input: probeSource,
      env: { TZ: timeZone },
    });

    expect(JSON.parse(output.toString())).toEqual({ today, label, cellCount, previousDate });
  },
);
