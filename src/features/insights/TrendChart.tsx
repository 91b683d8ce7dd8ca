import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getMoodColorName } from '@/components/moodColors';
import { MoodFace } from '@/components/MoodFace';
import { MOODS } from '@/domain/mood';
import type { TrendDay } from '@/domain/statistics/trend';
import { usePalette } from '@/theme/ColorSchemeContext';

import { buildAveragePath, buildDotsPath, CHART_HEIGHT, getMoodY } from './trendGeometry';

const MIN_DOT_SIZE = 3;
const MAX_DOT_SIZE = 7;

export function TrendChart({ days }: { days: readonly TrendDay[] }): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const dotSize = Math.min(MAX_DOT_SIZE, MIN_DOT_SIZE + (0.5 * width) / days.length);

  const areDotsOverlapping = dotSize * days.length > 2 * width;

  return (
    <View className="flex-row gap-2.5">
      <View className="flex-col-reverse justify-around">
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={18} />
        ))}
      </View>
      <View
        className="flex-1"
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg
            width={width}
            height={CHART_HEIGHT}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path
              d={MOODS.map((mood) => `M0 ${getMoodY(mood)}H${width}`).join('')}
              stroke={palette.border}
            />
            {MOODS.map((mood) => (
              <Path
                key={mood}
                d={buildDotsPath(days, mood, width)}
                stroke={palette[getMoodColorName(mood)]}
                strokeWidth={dotSize}
                opacity={areDotsOverlapping ? 0.5 : 1}
              />
            ))}
            <Path
              d={buildAveragePath(days, width)}
              stroke={palette.primary}
              strokeWidth={Math.max(1.5, dotSize / 2.8)}
            />
          </Svg>
        )}
      </View>
    </View>
  );
}
