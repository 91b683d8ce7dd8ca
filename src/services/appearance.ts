import { colorScheme } from 'nativewind';

import type { ThemePreference } from '@/domain/journal';

export interface Appearance {
  applyTheme: (theme: ThemePreference) => void;
}

/** NativeWind sets React Native's `Appearance`, which also themes the keyboard and system pickers. */
export const deviceAppearance: Appearance = { applyTheme: (theme) => colorScheme.set(theme) };
