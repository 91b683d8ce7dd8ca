import type { Tag } from '@/domain/journal';

import type { IconName } from './ui/Icon';

const PRESET_ICONS: Partial<Record<string, IconName>> = {
  'preset-sleep': 'moon-outline',
  'preset-exercise': 'barbell-outline',
  'preset-work': 'briefcase-outline',
  'preset-social': 'people-outline',
  'preset-food': 'restaurant-outline',
};

export function getTagIcon(tag: Tag): IconName {
  return (tag.isPreset ? PRESET_ICONS[tag.id] : undefined) ?? 'pricetag-outline';
}
