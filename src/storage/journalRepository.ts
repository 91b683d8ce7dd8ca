import { createJournal, type Journal } from '@/domain/journal';
import type { AppServices } from '@/services/appServices';

import { decodeJournal, encodeJournal, type DecodeResult } from './journalCodec';
import { createRecoveryCopyWriter } from './recoveryCopyWriter';
import { fitsSizeLimit } from './sizeLimit';

export const JOURNAL_KEY = 'dayhue.journal';

export type LoadResult =
  | { status: 'opened' | 'restored'; journal: Journal }
  | { status: 'needsRecovery'; recoveryCopy: Journal | null }
  | { status: 'newerVersion' };

export type WriteStatus = 'saved' | 'failed' | 'tooLarge';

export interface JournalRepository {
  /** Never rejects, and writes nothing unless the result has a journal. */
  loadJournal: () => Promise<LoadResult>;
  saveJournal: (journal: Journal) => Promise<WriteStatus>;
  /** Saves the user's choice after `needsRecovery`, first setting aside the texts that it replaces. */
  replaceJournal: (journal: Journal) => Promise<WriteStatus>;
  deleteSetAsideFiles: () => Promise<void>;
}

type ReadResult = (DecodeResult & { text: string }) | { status: 'absent' | 'unreadable' };

async function readDocument(readText: () => Promise<string | null>): Promise<ReadResult> {
  try {
    const text = await readText();
    return text === null ? { status: 'absent' } : { ...decodeJournal(text), text };
  } catch {
    return { status: 'unreadable' };
  }
}

export function createJournalRepository({
  storage,
  recoveryFiles,
  clock,
}: Pick<AppServices, 'storage' | 'recoveryFiles' | 'clock'>): JournalRepository {
  const scheduleCopyWrite = createRecoveryCopyWriter(recoveryFiles);
  const textsToSetAside = new Set<string>();
  let storedText = '';
  // On iOS a failed read rejects once and then returns null, although the value is still on
  // disk and may be newer than the recovery copy.
  let hasLoadFailed = false;

  async function saveJournal(journal: Journal): Promise<WriteStatus> {
    const text = encodeJournal(journal);
    if (!fitsSizeLimit(text, storedText)) return 'tooLarge';

    try {
      await storage.setItem(JOURNAL_KEY, text);
    } catch {
      return 'failed';
    }
    storedText = text;
    scheduleCopyWrite(text);
    return 'saved';
  }

  async function loadFromRecoveryCopy(stored: ReadResult): Promise<LoadResult> {
    const copy = await readDocument(recoveryFiles.readCopy);
    if (copy.status === 'newerVersion') return { status: 'newerVersion' };

    const isStorageEmpty = stored.status === 'absent' && !hasLoadFailed;
    if (isStorageEmpty && copy.status === 'valid') {
      await saveJournal(copy.journal);
      return { status: 'restored', journal: copy.journal };
    }
    if (isStorageEmpty && copy.status === 'absent') {
      const journal = createJournal(clock.getTimestamp());
      await saveJournal(journal);
      return { status: 'opened', journal };
    }

    hasLoadFailed = true;
    if ('text' in stored) textsToSetAside.add(stored.text);
    if ('text' in copy) textsToSetAside.add(copy.text);
    return { status: 'needsRecovery', recoveryCopy: copy.status === 'valid' ? copy.journal : null };
  }

  async function loadJournal(): Promise<LoadResult> {
    const stored = await readDocument(() => storage.getItem(JOURNAL_KEY));
    if (stored.status === 'newerVersion') return { status: 'newerVersion' };
    if (stored.status !== 'valid') return loadFromRecoveryCopy(stored);

    storedText = stored.text;
    // Repairs a copy that the last run failed to write.
    scheduleCopyWrite(stored.text);
    return { status: 'opened', journal: stored.journal };
  }

  async function replaceJournal(journal: Journal): Promise<WriteStatus> {
    textsToSetAside.delete(encodeJournal(journal));
    try {
      for (const text of textsToSetAside) {
        await recoveryFiles.writeSetAsideFile(text);
        textsToSetAside.delete(text);
      }
    } catch {
      return 'failed';
    }
    return saveJournal(journal);
  }

  return {
    loadJournal,
    saveJournal,
    replaceJournal,
    deleteSetAsideFiles: recoveryFiles.deleteSetAsideFiles,
  };
}
