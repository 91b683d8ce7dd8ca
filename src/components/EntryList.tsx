import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import type { Entry, Tag } from '@/domain/journal';
import { sortTags } from '@/domain/tags';

import { EntryRow } from './EntryRow';
import { useContentPadding } from './ui/useContentPadding';

// On by default, where it scrolls a newly inserted first row out of view.
const MAINTAIN_VISIBLE_CONTENT_POSITION = { disabled: true };

interface EntryListProps {
  entries: readonly Entry[];
  tags: readonly Tag[];
  header: ReactElement;
}

export function EntryList({ entries, tags, header }: EntryListProps): ReactElement {
  const sortedTags = useMemo(() => sortTags(tags), [tags]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.date}
      renderItem={({ item }) => <EntryRow entry={item} sortedTags={sortedTags} />}
      ListHeaderComponent={header}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={MAINTAIN_VISIBLE_CONTENT_POSITION}
    />
  );
}
