import * as fc from 'fast-check';

import { getImportErrorMessage } from '@/domain/import/importErrors';
import { readBackupFile, readImportFile } from '@/storage/importFile';
import { encodeJournal } from '@/storage/journalCodec';

import { buildSpreadsheet, encodeText, readFixture } from '../domain/import/importHelpers';
import { buildEntry, buildJournal } from '../support/builders';
import { journalArbitrary } from '../support/journalArbitrary';

const PROPERTY_OPTIONS = { seed: 20270124, numRuns: 200 };
const BACKUP_TEXT = encodeJournal(buildJournal({ entries: [buildEntry()] }));
const NEWER_BACKUP_TEXT = '{"schemaVersion":999}';
const CSV_TEXT = buildSpreadsheet('2026-01-01,3,Café');
const JPEG_BYTES = encodeLatin1('\xff\xd8\xff\xe0\0\x10JFIF');

function encodeLatin1(text) {
  return Buffer.from(text, 'latin1');
}

function getFailureMessage(readFile, content) {
  const { error } = readFile(typeof content === 'string' ? encodeText(content) : content);
  return getImportErrorMessage(error);
}

describe('readImportFile', () => {
  const manyMoodRows = Array.from({ length: 200 }, (_, index) => `2026-01-01,name ${index}`);

  test.each([
    ['an empty file', '', 'is empty'],
    ['only a byte order mark and spaces', '\ufeff \r\n', 'is empty'],
    ['a JPEG', JPEG_BYTES, 'photo'],
    ['a PNG', encodeLatin1('\x89PNG\r\n\x1a\n'), 'photo'],
    ['a HEIC', encodeLatin1('\0\0\0\x18ftypheic'), 'photo'],
    ['a ZIP', encodeLatin1('PK\x03\x04\x14\0'), 'In Daylio, export as CSV'],
    ['a PDF', '%PDF-1.7', 'PDF'],
    ['Latin-1 text', encodeLatin1(CSV_TEXT), 'CSV UTF-8'],
    ['UTF-16 text', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le'), 'CSV UTF-8'],
    ['UTF-16 text without a byte order mark', Buffer.from('date,mood', 'utf16le'), 'CSV UTF-8'],
    ['truncated JSON', readFixture('pixy.json').slice(0, 200), 'JSON file is cut short'],
    ['a truncated backup', BACKUP_TEXT.slice(0, -9), 'backup is cut short or damaged'],
    ['a backup with an invalid mood', BACKUP_TEXT.replace(',3,', ',9,'), 'damaged'],
    ['a backup from a newer version', NEWER_BACKUP_TEXT, 'newer version'],
    ["another app's JSON with a schemaVersion", '{"schemaVersion":3,"moods":[]}', 'another app'],
    ['unrelated JSON', '{"name":"Ada"}', 'doesn’t recognize'],
    ['unrelated text', 'Dear diary', 'doesn’t recognize'],
    ['no date column', 'day,mood\n2026-01-01,3', 'no “date” column'],
    ['no mood column', 'date;score\n2026-01-01;3', 'no “mood” column'],
    ['only a header', buildSpreadsheet(), 'no entries'],
    ['an empty JSON list', '[]', 'no entries'],
    ['no usable row', buildSpreadsheet('1/13/26,3'), 'Row 2: The year has two digits'],
    ['hundreds of mood names', buildSpreadsheet(...manyMoodRows), 'too many different values'],
    [
      'an unmatched quote',
      buildSpreadsheet('2026-01-01,3', '2026-01-02,3,"Tea', '2026-01-03,3'),
      'Row 3 has a quotation mark',
    ],
  ])('names the cause for %s', (_description, content, expectedCause) => {
    expect(getFailureMessage(readImportFile, content)).toContain(expectedCause);
  });

  test('reads a backup that an editor indented and gave a byte order mark', () => {
    const text = `\ufeff${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2)}`;

    expect(readImportFile(encodeText(text)).source.format).toBe('backup');
  });

  test.each(['daylio-current.csv', 'spreadsheet.csv', 'pixels.json', 'moodinator.json'])(
    'does not throw for any prefix of %s',
    (fileName) => {
      const bytes = encodeText(readFixture(fileName));

      for (let length = 0; length < bytes.length; length += 1) {
        expect(() => readImportFile(bytes.subarray(0, length))).not.toThrow();
      }
    },
  );

  test('does not throw when the fields of a JSON export have any type', () => {
    const keys = 'date scores mood tags rating timestamp utcOffsetMinutes moodScale'.split(' ');
    const itemArbitrary = fc.dictionary(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 2 }));

    fc.assert(
      fc.property(fc.array(itemArbitrary), (items) => {
        for (const root of [items, { items, tags: items }]) {
          expect(() => readImportFile(encodeText(JSON.stringify(root)))).not.toThrow();
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('readBackupFile', () => {
  test('returns any journal unchanged', () => {
    fc.assert(
      fc.property(journalArbitrary, (journal) => {
        const result = readBackupFile(encodeText(encodeJournal(journal)));

        expect(result).toEqual({ status: 'read', journal });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['a spreadsheet', CSV_TEXT, 'isn’t a Dayhue backup'],
    ["another app's export", readFixture('pixy.json'), 'isn’t a Dayhue backup'],
    ['a photo', JPEG_BYTES, 'isn’t a Dayhue backup'],
    ['an empty file', '', 'is empty'],
    ['a truncated backup', BACKUP_TEXT.slice(0, -9), 'cut short'],
    ['a backup from a newer version', NEWER_BACKUP_TEXT, 'newer version'],
  ])('names the cause for %s', (_description, content, expectedCause) => {
    expect(getFailureMessage(readBackupFile, content)).toContain(expectedCause);
  });
});
