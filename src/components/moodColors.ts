import type { Mood } from '@/domain/mood';

export function getMoodColorName(mood: Mood): `mood${Mood}` {
  return `mood${mood}`;
}

/** Returns the color of text and glyphs on the fill of `mood`. */
export function getOnMoodColorName(mood: Mood): 'onMood' | 'onMood5' {
  return mood === 5 ? 'onMood5' : 'onMood';
}
