import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Mood } from '@/domain/mood';
import { usePalette } from '@/theme/ColorSchemeContext';

import { getMoodColorName, getOnMoodColorName } from './moodColors';

const ROUND_EYES = 'M16 20a1 1 0 0 0 2 0a1 1 0 0 0-2 0M30 20a1 1 0 0 0 2 0a1 1 0 0 0-2 0';

/** On a 48-unit grid. Both paths are stroked; `solid` is also filled. */
const FACE_PATHS: Record<Mood, { line: string; solid: string }> = {
  1: { line: 'M13.5 17.5l6 2.8-6 2.8M34.5 17.5l-6 2.8 6 2.8', solid: 'M16.5 34.5q7.5-10 15 0z' },
  2: { line: 'M17 33q7-6.5 14 0', solid: ROUND_EYES },
  3: { line: 'M17.5 31h13', solid: ROUND_EYES },
  4: { line: 'M16.5 29q7.5 7 15 0', solid: ROUND_EYES },
  5: {
    line: 'M13.5 21q3.5-5 7 0M27.5 21q3.5-5 7 0',
    solid: 'M15.5 27.5h17a8.5 8.5 0 0 1-17 0z',
  },
};

interface MoodFaceProps {
  mood: Mood;
  size: number;
  /** `glyph` is the eyes and mouth alone, for a surface that already has the mood's color. */
  variant?: 'disc' | 'glyph';
}

export function MoodFace({ mood, size, variant = 'disc' }: MoodFaceProps): ReactElement {
  const palette = usePalette();
  const glyphColor = palette[getOnMoodColorName(mood)];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={variant === 'disc' ? '0 0 48 48' : '10 12 28 28'}
      stroke={glyphColor}
      strokeWidth={2.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {variant === 'disc' && (
        <Circle cx={24} cy={24} r={24} stroke="none" fill={palette[getMoodColorName(mood)]} />
      )}
      <Path d={FACE_PATHS[mood].line} fill="none" />
      <Path d={FACE_PATHS[mood].solid} fill={glyphColor} />
    </Svg>
  );
}
