import { memo, type ReactElement } from 'react';

import { getTagIcon } from '@/components/tagIcons';
import { AppText } from '@/components/ui/AppText';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tag } from '@/domain/journal';

export const CHIP_CLASSES =
  'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-[22px] border px-3.5 py-1';

interface TagChipProps {
  tag: Tag;
  isSelected: boolean;
  onToggle: (tagId: string) => void;
}

export const TagChip = memo(function TagChip({
  tag,
  isSelected,
  onToggle,
}: TagChipProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={tag.name}
      aria-checked={isSelected}
      className={`${CHIP_CLASSES} ${isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-surface'}`}
      onPress={() => {
        playHaptic('selection');
        onToggle(tag.id);
      }}
    >
      <Icon
        name={isSelected ? 'checkmark' : getTagIcon(tag)}
        size={17}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <AppText variant="label" color={isSelected ? 'primary' : 'text'} className="shrink">
        {tag.name}
      </AppText>
    </Touchable>
  );
});
