import { useCallback, useMemo, type ReactElement } from 'react';

import type { Entry, Tag } from '@/domain/journal';
import { sortTags } from '@/domain/tags';

import { EntryRow } from './EntryRow';
import { ScreenList } from './ui/ScreenList';

interface EntryListProps {
  entries: readonly Entry[];
  tags: readonly Tag[];
  header: ReactElement;
}

const getEntryKey = (entry: Entry): string => entry.date;

export function EntryList({ entries, tags, header }: EntryListProps): ReactElement {
  const sortedTags = useMemo(() => sortTags(tags), [tags]);
  const renderRow = useCallback(
    ({ item }: { item: Entry }) => <EntryRow entry={item} sortedTags={sortedTags} />,
    [sortedTags],
  );

  return (
    <ScreenList
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}
