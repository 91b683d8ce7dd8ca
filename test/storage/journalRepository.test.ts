import * as fc from 'fast-check';

import { encodeJournal } from '@/storage/journalCodec';
import { createJournalRepository, JOURNAL_KEY } from '@/storage/journalRepository';
import { COPY_DELAY_MS } from '@/storage/recoveryCopyWriter';

import { buildEntry, buildJournal } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';
import { ANDROID_READ_LIMIT_BYTES, FakeStorage } from '../support/fakeStorage';
import { journalArbitrary } from '../support/journalArbitrary';
import { buildJournalOfSize } from '../support/journalOfSize';

const buildJournalWithNote = (note) => buildJournal({ entries: [buildEntry({ note })] });

beforeEach(() => jest.useFakeTimers());

async function openRepository(journal = buildJournal()) {
  const services = createFakeServices({ journal });
  const repository = createJournalRepository(services);
  await repository.loadJournal();
  await jest.runAllTimersAsync();
  services.recoveryFiles.writeCount = 0;
  return { ...services, repository };
}

describe('the recovery copy', () => {
  test('is written after the save has resolved', async () => {
    const { repository, recoveryFiles, storage } = await openRepository();

    await repository.saveJournal(buildJournalWithNote('new'));
    expect(recoveryFiles.writeCount).toBe(0);
    await jest.runAllTimersAsync();

    expect(recoveryFiles.copyText).toBe(storage.text);
  });

  test('is written once for a burst of saves', async () => {
    const { repository, recoveryFiles, storage } = await openRepository();

    for (const note of ['a', 'b', 'c']) await repository.saveJournal(buildJournalWithNote(note));
    await jest.runAllTimersAsync();

    expect(recoveryFiles).toMatchObject({ writeCount: 1, copyText: storage.text });
  });

  test('is not written while an earlier write is pending', async () => {
    const { repository, recoveryFiles } = await openRepository();
    recoveryFiles.writeCopy = jest.fn(() => new Promise(() => undefined));

    for (const note of ['a', 'b']) {
      await repository.saveJournal(buildJournalWithNote(note));
      await jest.advanceTimersByTimeAsync(2 * COPY_DELAY_MS);
    }

    expect(recoveryFiles.writeCopy).toHaveBeenCalledTimes(1);
  });

  test('does not follow a failed save', async () => {
    const { repository, recoveryFiles, storage } = await openRepository();
    storage.isRejectingWrites = true;

    await repository.saveJournal(buildJournalWithNote('lost'));
    await jest.runAllTimersAsync();

    expect(recoveryFiles.writeCount).toBe(0);
  });

  test('is repaired by the next save after a failed write', async () => {
    const { repository, recoveryFiles, storage } = await openRepository();
    recoveryFiles.isRejectingWrites = true;
    expect(await repository.saveJournal(buildJournalWithNote('a'))).toBe('saved');
    await jest.runAllTimersAsync();
    recoveryFiles.isRejectingWrites = false;

    await repository.saveJournal(buildJournalWithNote('b'));
    await jest.runAllTimersAsync();

    expect(recoveryFiles.copyText).toBe(storage.text);
  });

  test('is not opened unasked when storage returns null after a rejected read', async () => {
    const { storage, recoveryFiles, ...services } = createFakeServices({
      journal: buildJournalWithNote('newer'),
      copyText: encodeJournal(buildJournalWithNote('older')),
    });
    const repository = createJournalRepository({ storage, recoveryFiles, ...services });
    storage.rejectThenReturnNull();
    await repository.loadJournal();

    expect((await repository.loadJournal()).status).toBe('needsRecovery');
    expect(storage.writeCount).toBe(0);
  });
});

describe('the size limit', () => {
  test.each([
    [1_900_000, 'saved'],
    [1_900_001, 'tooLarge'],
  ])('a document of %i UTF-8 bytes is %s', async (byteCount, expectedStatus) => {
    const { repository } = await openRepository();
    expect(await repository.saveJournal(buildJournalOfSize(byteCount))).toBe(expectedStatus);
  });

  test('a journal that is already over it can shrink', async () => {
    const { repository } = await openRepository(buildJournalOfSize(1_950_000));
    expect(await repository.saveJournal(buildJournalOfSize(1_940_000))).toBe('saved');
  });
});

test('a truncated or mutated document gives a typed result and is never overwritten', async () => {
  const damageArbitrary = fc.record({
    position: fc.nat(),
    removedCount: fc.constantFrom(0, 1, 5, Infinity),
    inserted: fc.string({ maxLength: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(
      journalArbitrary,
      damageArbitrary,
      async (journal, { position, removedCount, inserted }) => {
        const text = encodeJournal(journal);
        const index = position % text.length;
        const services = createFakeServices({
          storedText: text.slice(0, index) + inserted + text.slice(index + removedCount),
        });

        const { status } = await createJournalRepository(services).loadJournal();
        await jest.runAllTimersAsync();

        expect(['opened', 'needsRecovery', 'newerVersion']).toContain(status);
        expect([services.storage.writeCount, services.recoveryFiles.writeCount]).toEqual([
          0,
          status === 'opened' ? 1 : 0,
        ]);
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

describe('the fake storage', () => {
  test('rejects once and then returns null, as on iOS', async () => {
    const storage = new FakeStorage('value');
    storage.rejectThenReturnNull();

    await expect(storage.getItem(JOURNAL_KEY)).rejects.toThrow();
    await expect(storage.getItem(JOURNAL_KEY)).resolves.toBeNull();
  });

  test('accepts a value that it cannot read back, as on Android', async () => {
    const storage = new FakeStorage();
    await storage.setItem(JOURNAL_KEY, 'a'.repeat(ANDROID_READ_LIMIT_BYTES + 1));
    await expect(storage.getItem(JOURNAL_KEY)).rejects.toThrow('CursorWindow');
  });
});
