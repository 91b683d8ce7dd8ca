import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getMoodColorName } from '@/components/moodColors';
import { DAYS_PER_WEEK, type DateKey } from '@/domain/dateKey';
import { findEntry } from '@/domain/entries';
import type { Entry } from '@/domain/journal';
import { buildMonthGrid, type MonthGrid, type MonthKey } from '@/domain/month';
import { useFirstWeekday, useToday } from '@/state/dateContext';
import { usePalette } from '@/theme/ColorSchemeContext';
import type { ColorName } from '@/theme/tokens';

const MAX_WEEK_COUNT = 6;
const CELL_PITCH = 14;
/** A 6-unit square whose round-joined stroke makes it a rounded 12-unit cell. */
const CELL_OUTLINE = 'm4 4h6v6h-6z';
const CELL_STROKE_WIDTH = 6;

/** Returns one path per color, so a month is at most seven native views. */
function buildCellPaths(
  grid: MonthGrid,
  entries: readonly Entry[],
  today: DateKey,
): Map<ColorName, string> {
  const paths = new Map<ColorName, string>();
  grid.forEach((week, weekIndex) => {
    week.forEach((date, columnIndex) => {
      if (date === null) return;
      const mood = findEntry(entries, date)?.mood;
      const emptyColor = date > today ? 'surfaceFaint' : 'surfaceMuted';
      const color = mood ? getMoodColorName(mood) : emptyColor;
      const cell = `M${columnIndex * CELL_PITCH} ${weekIndex * CELL_PITCH}${CELL_OUTLINE}`;
      paths.set(color, (paths.get(color) ?? '') + cell);
    });
  });
  return paths;
}

interface MiniHeatmapProps {
  month: MonthKey;
  monthEntries: readonly Entry[];
}

export function MiniHeatmap({ month, monthEntries }: MiniHeatmapProps): ReactElement {
  const palette = usePalette();
  const paths = buildCellPaths(buildMonthGrid(month, useFirstWeekday()), monthEntries, useToday());

  return (
    <View aria-hidden className="aspect-[7/6] w-full">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DAYS_PER_WEEK * CELL_PITCH} ${MAX_WEEK_COUNT * CELL_PITCH}`}
        strokeWidth={CELL_STROKE_WIDTH}
        strokeLinejoin="round"
      >
        {Array.from(paths, ([color, path]) => (
          <Path key={color} d={path} fill={palette[color]} stroke={palette[color]} />
        ))}
      </Svg>
    </View>
  );
}
