import * as fc from 'fast-check';

import { CUSTOM_TAG_LIMIT, getCustomTags, getTagNameKey } from '@/domain/tags';
import { decodeJournal, encodeJournal } from '@/storage/journalCodec';

import { buildEntry, buildJournal, buildTag } from '../../support/builders';
import { journalArbitrary } from '../../support/journalArbitrary';
import { importText } from './importHelpers';

const PROPERTY_OPTIONS = { seed: 20270124, numRuns: 200 };

function importBackup(backup, options) {
  return importText(encodeJournal(backup), options);
}

function buildTaggedJournal(...customTags) {
  const entry = buildEntry({ date: '2026-01-01', tagIds: customTags.map((tag) => tag.id) });
  return buildJournal({ entries: [entry], customTags });
}

test('importing a backup into a new journal restores every entry, tag and timestamp', () => {
  fc.assert(
    fc.property(journalArbitrary, (backup) => {
      const journal = buildJournal({ theme: backup.settings.theme });

      expect(importBackup(backup, { journal }).journal).toEqual(backup);
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging any backup into any journal gives a valid journal', () => {
  fc.assert(
    fc.property(journalArbitrary, journalArbitrary, fc.boolean(), (journal, backup, replace) => {
      const merged = importBackup(backup, { journal, replaceExistingDays: replace }).journal;
      const nameKeys = merged.tags.map((tag) => getTagNameKey(tag.name));

      expect(decodeJournal(encodeJournal(merged))).toEqual({ status: 'valid', journal: merged });
      expect(new Set(nameKeys).size).toBe(nameKeys.length);
      expect(getCustomTags(merged.tags).length).toBeLessThanOrEqual(CUSTOM_TAG_LIMIT);
    }),
    PROPERTY_OPTIONS,
  );
});

test('importing any backup a second time changes nothing', () => {
  fc.assert(
    fc.property(journalArbitrary, journalArbitrary, fc.boolean(), (journal, backup, replace) => {
      const merged = importBackup(backup, { journal, replaceExistingDays: replace }).journal;
      const secondPlan = importBackup(backup, { journal: merged, replaceExistingDays: replace });

      expect(secondPlan.journal).toEqual(merged);
      expect(secondPlan.preview.writtenDayCount).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a tag renamed since the backup keeps its new name', () => {
  const journal = buildJournal({ customTags: [buildTag('Jogging', { id: 'tag-run' })] });

  const { days } = importBackup(buildTaggedJournal(buildTag('Run')), { journal });

  expect(days[0][2]).toEqual(['Jogging']);
});

test('a tag with the same name and another ID is the same tag', () => {
  const journal = buildJournal({ customTags: [buildTag('run', { id: 'other-id' })] });

  const plan = importBackup(buildTaggedJournal(buildTag('Run')), { journal });

  expect(plan.journal.tags).toEqual(journal.tags);
  expect(plan.journal.entries[0].tagIds).toEqual(['other-id']);
});

test('two tags that match one existing tag appear once on the entry', () => {
  const journal = buildJournal({ customTags: [buildTag('Walk', { id: 'tag-run' })] });

  const { days } = importBackup(buildTaggedJournal(buildTag('Run'), buildTag('Walk')), { journal });

  expect(days[0][2]).toEqual(['Walk']);
});

test('a name that an edited backup repeats becomes one tag', () => {
  const backup = buildTaggedJournal(buildTag('Run'), buildTag('RUN', { id: 'other-id' }));

  expect(importBackup(backup).preview.newTagNames).toEqual(['Run']);
});

test('a tag used only on kept days is not restored', () => {
  const plan = importBackup(buildTaggedJournal(buildTag('Run')), { journal: buildTaggedJournal() });

  expect(plan.preview.newTagNames).toEqual([]);
});

test('a backup without entries restores its tags', () => {
  expect(importBackup(buildJournal({ customTags: [buildTag('Run')] })).preview).toMatchObject({
    format: 'backup',
    dateRange: null,
    newTagNames: ['Run'],
  });
});

test('a replaced day gets the timestamps of the backup', () => {
  const backup = buildJournal({ entries: [buildEntry({ createdAt: 1, updatedAt: 2 })] });
  const journal = buildJournal({ entries: [buildEntry()] });

  expect(importBackup(backup, { journal, replaceExistingDays: true }).journal).toEqual(backup);
});

test('a future date and a note over the limit are restored as they are', () => {
  const entry = buildEntry({ date: '2062-01-01', note: 'a'.repeat(100) });

  expect(importBackup(buildJournal({ entries: [entry] })).journal.entries).toEqual([entry]);
});

test('importing a backup keeps the current theme', () => {
  expect(importBackup(buildJournal({ theme: 'dark' })).journal.settings.theme).toBe('system');
});
