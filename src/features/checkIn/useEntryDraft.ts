import { useLayoutEffect, useState } from 'react';

import type { DateKey } from '@/domain/dateKey';
import { findEntry } from '@/domain/entries';
import { useJournal } from '@/state/journalContext';

import { createDraftStore, type DraftStore } from './draftStore';

export function useEntryDraft(date: DateKey): { draftStore: DraftStore; hasEntry: boolean } {
  const entry = useJournal((journal) => findEntry(journal.entries, date));
  const tags = useJournal((journal) => journal.tags);
  const [draftStore] = useState(() => createDraftStore(date, entry));

  useLayoutEffect(() => {
    draftStore.getState().syncWithJournal(date, entry, tags);
  }, [draftStore, date, entry, tags]);

  return { draftStore, hasEntry: entry !== undefined };
}
