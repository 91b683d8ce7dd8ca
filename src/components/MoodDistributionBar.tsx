import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MOODS } from '@/domain/mood';
import { describeMoodCounts, type MoodSummary } from '@/domain/statistics/moodSummary';
import { usePalette } from '@/theme/ColorSchemeContext';

import { getMoodColorName } from './moodColors';
import { MoodFace } from './MoodFace';
import { AccessibleGroup } from './ui/AccessibleGroup';
import { AppText } from './ui/AppText';

/** A narrower segment has no room for its face on the smallest phone. */
const MINIMUM_SHARE_FOR_GLYPH = 0.1;

interface MoodDistributionBarProps {
  caption: string;
  summary: MoodSummary;
}

export function MoodDistributionBar({ caption, summary }: MoodDistributionBarProps): ReactElement {
  const palette = usePalette();
  const { count, moodCounts } = summary;

  return (
    <AccessibleGroup label={`${caption}. ${describeMoodCounts(moodCounts)}.`} className="gap-1.5">
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      <View className="h-[30px] flex-row gap-[3px]">
        {MOODS.filter((mood) => moodCounts[mood] > 0).map((mood) => (
          <View
            key={mood}
            className="min-w-1 basis-0 items-center justify-center rounded-lg"
            style={{ flexGrow: moodCounts[mood], backgroundColor: palette[getMoodColorName(mood)] }}
          >
            {moodCounts[mood] / count >= MINIMUM_SHARE_FOR_GLYPH && (
              <MoodFace mood={mood} size={19} variant="glyph" />
            )}
          </View>
        ))}
      </View>
    </AccessibleGroup>
  );
}
