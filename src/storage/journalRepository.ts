import { createJournal, type Journal } from '@/domain/journal';
import type { AppServices } from '@/services/appServices';

import { decodeJournal, encodeJournal } from './journalCodec';

export const JOURNAL_KEY = 'dayhue.journal';

export type LoadResult = { status: 'loaded'; journal: Journal } | { status: 'failed' };

export type WriteStatus = 'saved' | 'failed';

export interface JournalRepository {
  loadJournal: () => Promise<LoadResult>;
  saveJournal: (journal: Journal) => Promise<WriteStatus>;
}

export function createJournalRepository({ storage, clock }: AppServices): JournalRepository {
  async function saveJournal(journal: Journal): Promise<WriteStatus> {
    try {
      await storage.setItem(JOURNAL_KEY, encodeJournal(journal));
      return 'saved';
    } catch {
      return 'failed';
    }
  }

  async function loadJournal(): Promise<LoadResult> {
    const text = await storage.getItem(JOURNAL_KEY).catch(() => undefined);
    if (text === undefined) return { status: 'failed' };
    if (text === null) {
      const journal = createJournal(clock.getTimestamp());
      await saveJournal(journal);
      return { status: 'loaded', journal };
    }
    const result = decodeJournal(text);
    return result.status === 'valid'
      ? { status: 'loaded', journal: result.journal }
      : { status: 'failed' };
  }

  return { loadJournal, saveJournal };
}
