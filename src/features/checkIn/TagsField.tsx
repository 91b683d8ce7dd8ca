import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { TagNameSheet } from '@/components/TagNameSheet';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { canCreateTag, CUSTOM_TAG_LIMIT, sortTags } from '@/domain/tags';
import { useJournal } from '@/state/journalContext';

import type { DraftStore } from './draftStore';
import { CHIP_CLASSES, TagChip } from './TagChip';

export function TagsField({ draftStore }: { draftStore: DraftStore }): ReactElement {
  const tags = useJournal((journal) => journal.tags);
  const sortedTags = useMemo(() => sortTags(tags), [tags]);
  const selectedTagIds = useStore(draftStore, (state) => state.draft.tagIds);
  const { toggleTag } = draftStore.getState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAtLimit = !canCreateTag(tags);

  return (
    <View className="gap-2">
      <SectionHeading variant="label" title="Tags" />
      <View className="flex-row flex-wrap gap-2">
        {sortedTags.map((tag) => (
          <TagChip
            key={tag.id}
            tag={tag}
            isSelected={selectedTagIds.includes(tag.id)}
            onToggle={toggleTag}
          />
        ))}
        <Touchable
          label="+ New tag"
          disabled={isAtLimit}
          onPress={() => setIsSheetOpen(true)}
          className={`${CHIP_CLASSES} border-dashed ${isAtLimit ? 'border-border' : 'border-outline'}`}
        >
          <AppText variant="label" color={isAtLimit ? 'textMuted' : 'primary'}>
            + New tag
          </AppText>
        </Touchable>
      </View>
      {isAtLimit && (
        <AppText variant="caption" color="textMuted" className="px-1">
          {`You have ${CUSTOM_TAG_LIMIT} tags of your own, the most there can be. Delete one in Settings to add another.`}
        </AppText>
      )}
      <TagNameSheet
        isOpen={isSheetOpen}
        onSaved={toggleTag}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
