import { useEffect, useState } from 'react';

import type { Journal } from '@/domain/journal';
import {
  createJournalRepository,
  type LoadResult,
  type WriteStatus,
} from '@/storage/journalRepository';

import { createJournalStore, type JournalStore } from './journalStore';
import { useServices } from './servicesContext';

export type LoadState =
  | { status: 'loading' }
  | { status: 'ready'; store: JournalStore; wasRestored: boolean }
  | Exclude<LoadResult, { journal: Journal }>;

export interface JournalLoad {
  loadState: LoadState;
  /** Resolves with whether the journal opened. */
  loadJournal: () => Promise<boolean>;
  replaceJournal: (journal: Journal) => Promise<WriteStatus>;
}

/** Loads the journal at launch. A store, and with it the write path, exists only once it is open. */
export function useJournalLoad(): JournalLoad {
  const services = useServices();
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  const [actions] = useState(() => {
    const repository = createJournalRepository(services);

    function openJournal(journal: Journal, wasRestored: boolean): void {
      const store = createJournalStore(journal, repository, services.clock);
      setLoadState({ status: 'ready', store, wasRestored });
    }

    async function loadJournal(): Promise<boolean> {
      const result = await repository.loadJournal();
      if ('journal' in result) openJournal(result.journal, result.status === 'restored');
      else setLoadState(result);
      return 'journal' in result;
    }

    async function replaceJournal(journal: Journal): Promise<WriteStatus> {
      const status = await repository.replaceJournal(journal);
      if (status === 'saved') openJournal(journal, journal.entries.length > 0);
      return status;
    }

    return { loadJournal, replaceJournal };
  });

  useEffect(() => {
    void actions.loadJournal();
  }, [actions]);

  return { loadState, ...actions };
}
