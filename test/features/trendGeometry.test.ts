import { buildAveragePath, buildDotsPath } from '@/features/insights/trendGeometry';

const WIDTH = 110;
const days = [
  { mood: 5, trailingAverage: 5 },
  { mood: null, trailingAverage: 3 },
  { mood: null, trailingAverage: null },
  { mood: 1, trailingAverage: 1 },
  { mood: null, trailingAverage: 1 },
];

test('the line breaks where the window is empty', () => {
  expect(buildAveragePath(days, WIDTH)).toBe(
    'M5.0 14.0h0.01L30.0 70.0M80.0 126.0h0.01L105.0 126.0',
  );
});

test('a missing day is not drawn as a low one', () => {
  expect(buildDotsPath(days, 1, WIDTH)).toBe('M80.0 126.0h0.01');
});
