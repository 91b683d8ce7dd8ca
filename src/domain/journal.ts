import type { DateKey } from './dateKey';
import type { Mood } from './mood';

export interface Entry {
  readonly date: DateKey;
  readonly mood: Mood;
  readonly note: string;
  readonly tagIds: readonly string[];
  readonly createdAt: number;
  readonly updatedAt: number;
}

export interface Tag {
  readonly id: string;
  readonly name: string;
  readonly isPreset: boolean;
  readonly createdAt: number;
}

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Journal {
  /** In ascending date order, at most one per date. Each tag ID is unique and exists in `tags`. */
  readonly entries: readonly Entry[];
  readonly tags: readonly Tag[];
  readonly settings: { readonly theme: ThemePreference };
}

const PRESET_TAGS = [
  { id: 'preset-sleep', name: 'Sleep' },
  { id: 'preset-exercise', name: 'Exercise' },
  { id: 'preset-work', name: 'Work' },
  { id: 'preset-social', name: 'Social' },
  { id: 'preset-food', name: 'Food' },
];

export function createJournal(timestamp: number): Journal {
  return {
    entries: [],
    tags: PRESET_TAGS.map((tag) => ({ ...tag, isPreset: true, createdAt: timestamp })),
    settings: { theme: 'system' },
  };
}

export function setTheme(journal: Journal, theme: ThemePreference): Journal {
  return { ...journal, settings: { ...journal.settings, theme } };
}
