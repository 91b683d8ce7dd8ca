import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTagIcon } from '@/components/tagIcons';
import { TagNameSheet } from '@/components/TagNameSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { BackHeader } from '@/components/ui/headers';
import { Icon } from '@/components/ui/Icon';
import { InfoCard } from '@/components/ui/InfoCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { getWriteErrorMessage } from '@/components/writeErrors';
import type { Tag } from '@/domain/journal';
import {
  canCreateTag,
  countEntriesByTag,
  CUSTOM_TAG_LIMIT,
  getCustomTags,
  sortTags,
} from '@/domain/tags';
import { formatEntryCount } from '@/domain/text';
import { useJournal, useJournalActions } from '@/state/journalContext';

import { CustomTagRow } from './CustomTagRow';

interface TagUsage {
  tag: Tag;
  entryCount: number;
}

function describeDeletion(entryCount: number): string {
  return entryCount === 0
    ? 'No entries use this tag.'
    : `This tag is used on ${formatEntryCount(entryCount)}. Deleting it removes only the tag, never an entry.`;
}

export function ManageTagsScreen(): ReactElement {
  const entries = useJournal((journal) => journal.entries);
  const tags = useJournal((journal) => journal.tags);
  const { deleteTag } = useJournalActions();
  const entryCounts = useMemo(() => countEntriesByTag(entries), [entries]);
  const customTags = getCustomTags(sortTags(tags));
  // The selection outlives the overlay, whose text must stay the same while it fades out.
  const [selection, setSelection] = useState<TagUsage>();
  const [openOverlay, setOpenOverlay] = useState<'name' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const getEntryCount = (tag: Tag): number => entryCounts.get(tag.id) ?? 0;

  function showOverlay(overlay: 'name' | 'delete', tag?: Tag): void {
    setSelection(tag && { tag, entryCount: getEntryCount(tag) });
    setOpenOverlay(overlay);
  }

  return (
    <Screen>
      <BackHeader title="Manage tags" />
      <ScrollContent>
        <Section
          variant="label"
          title="Your tags"
          detail={`${customTags.length} of ${CUSTOM_TAG_LIMIT}`}
        >
          {customTags.length === 0 ? (
            <InfoCard
              icon="pricetag-outline"
              message="No tags of your own yet. Add one for anything that might shape your days."
            />
          ) : (
            <ListCard>
              {customTags.map((tag) => (
                <CustomTagRow
                  key={tag.id}
                  tag={tag}
                  entryCount={getEntryCount(tag)}
                  onRename={() => showOverlay('name', tag)}
                  onDelete={() => showOverlay('delete', tag)}
                />
              ))}
            </ListCard>
          )}
          {canCreateTag(tags) && (
            <Button
              variant="secondary"
              icon="add"
              label="New tag"
              onPress={() => showOverlay('name')}
            />
          )}
        </Section>
        <Section variant="label" title="Built in" detail="Can’t be renamed or deleted">
          <ListCard>
            {tags
              .filter((tag) => tag.isPreset)
              .map((tag) => (
                <ListRow
                  key={tag.id}
                  icon={getTagIcon(tag)}
                  title={tag.name}
                  description={formatEntryCount(getEntryCount(tag))}
                >
                  <View className="pr-1">
                    <Icon name="lock-closed-outline" size={16} color="textMuted" />
                  </View>
                </ListRow>
              ))}
          </ListCard>
        </Section>
      </ScrollContent>
      <TagNameSheet isOpen={openOverlay === 'name'} tag={selection?.tag} onClose={closeOverlay} />
      {selection && (
        <ConfirmDialog
          isOpen={openOverlay === 'delete'}
          title={`Delete “${selection.tag.name}”?`}
          message={describeDeletion(selection.entryCount)}
          confirmLabel="Delete tag"
          onConfirm={() => deleteTag(selection.tag.id).then(getWriteErrorMessage)}
          onClose={closeOverlay}
          onClosed={(wasConfirmed) => {
            if (wasConfirmed) showToast('Tag deleted');
          }}
        />
      )}
    </Screen>
  );
}
