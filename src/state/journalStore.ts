import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DateKey } from '@/domain/dateKey';
import { deleteAllEntries, deleteEntry, saveEntry, type EntryInput } from '@/domain/entries';
import type { ImportAnswers, ImportSource } from '@/domain/import/importSource';
import { planImport, type ImportOptions } from '@/domain/import/planImport';
import { setTheme, type Journal, type ThemePreference } from '@/domain/journal';
import { createTag, deleteTag, renameTag } from '@/domain/tags';
import type { Clock } from '@/services/clock';
import type { JournalRepository, WriteStatus } from '@/storage/journalRepository';

/** No action rejects: each resolves with the outcome of its write. */
export interface JournalActions {
  saveEntry: (input: EntryInput) => Promise<WriteStatus>;
  deleteEntry: (date: DateKey) => Promise<WriteStatus>;
  deleteAllEntries: () => Promise<WriteStatus>;
  createTag: (tagId: string, name: string) => Promise<WriteStatus>;
  renameTag: (tagId: string, name: string) => Promise<WriteStatus>;
  deleteTag: (tagId: string) => Promise<WriteStatus>;
  setTheme: (theme: ThemePreference) => Promise<WriteStatus>;
  importSource: (
    source: ImportSource,
    answers: ImportAnswers,
    options: ImportOptions,
  ) => Promise<WriteStatus>;
}

export type JournalStore = StoreApi<{ journal: Journal; actions: JournalActions }>;

export function createJournalStore(
  loadedJournal: Journal,
  repository: JournalRepository,
  clock: Clock,
): JournalStore {
  return createStore((set, get) => {
    let lastWrite: Promise<WriteStatus> = Promise.resolve('saved');

    /**
     * The only write path. Each change is computed from the last committed journal, and the store
     * is updated only after storage has accepted it.
     */
    function enqueueChange(applyChange: (journal: Journal) => Journal): Promise<WriteStatus> {
      lastWrite = lastWrite
        .then(async () => {
          const journal = applyChange(get().journal);
          const status = await repository.saveJournal(journal);
          if (status === 'saved') set({ journal });
          return status;
        })
        .catch(() => 'failed');
      return lastWrite;
    }

    return {
      journal: loadedJournal,
      actions: {
        saveEntry: (input) =>
          enqueueChange((journal) => saveEntry(journal, input, clock.getTimestamp())),
        deleteEntry: (date) => enqueueChange((journal) => deleteEntry(journal, date)),
        deleteAllEntries: async () => {
          const status = await enqueueChange(deleteAllEntries);
          if (status !== 'saved') return status;
          // A failure is reported, so that the user tries again and no old text stays behind.
          return repository.deleteSetAsideFiles().then(
            () => status,
            () => 'failed',
          );
        },
        createTag: (tagId, name) =>
          enqueueChange((journal) => createTag(journal, tagId, name, clock.getTimestamp())),
        renameTag: (tagId, name) => enqueueChange((journal) => renameTag(journal, tagId, name)),
        deleteTag: (tagId) => enqueueChange((journal) => deleteTag(journal, tagId)),
        setTheme: (theme) => enqueueChange((journal) => setTheme(journal, theme)),
        importSource: (source, answers, options) =>
          enqueueChange((journal) => planImport(journal, source, answers, options).journal),
      },
    };
  });
}
