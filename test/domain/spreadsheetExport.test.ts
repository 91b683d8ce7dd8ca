import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { formatSpreadsheet } from '@/domain/spreadsheetExport';

import { buildEntry, buildJournal, buildTag, TODAY } from '../support/builders';
import { journalArbitrary } from '../support/journalArbitrary';
import { importText, listDays } from './import/importHelpers';

const PROPERTY_OPTIONS = { seed: 20270124, numRuns: 300 };

function buildOneDayJournal(note, tagNames) {
  const customTags = tagNames.map((name) => buildTag(name));
  const entry = buildEntry({ note, tagIds: customTags.map((tag) => tag.id) });
  return buildJournal({ entries: [entry], customTags });
}

test('writes a byte order mark, a header and one CRLF row per day', () => {
  const journal = buildOneDayJournal('Tea, "cake"', ['Café', 'Garden']);

  expect(formatSpreadsheet(journal)).toBe(
    `\ufeffdate,mood,note,tags\r\n${TODAY},3,"Tea, ""cake""",Café | Garden\r\n`,
  );
});

test('writes only the header for an empty journal', () => {
  expect(formatSpreadsheet(buildJournal())).toBe('\ufeffdate,mood,note,tags\r\n');
});

test('no cell starts with a formula character', () => {
  fc.assert(
    fc.property(journalArbitrary, (journal) => {
      const cells = parse(formatSpreadsheet(journal), { delimiter: ',' }).data.flat();

      expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['=2+2', '+1', '-5 outside', '@home', "'tis", "'=2", 'a, b', 'a | b', '|', 'a, "b"'])(
  'the text %s comes back unchanged as a note and as a tag',
  (text) => {
    const csv = formatSpreadsheet(buildOneDayJournal(text, [text]));

    expect(importText(csv).days).toEqual([[TODAY, 3, [text], text]]);
  },
);

test('every day of any journal comes back unchanged', () => {
  fc.assert(
    fc.property(journalArbitrary, (journal) => {
      fc.pre(journal.entries.length > 0);

      expect(importText(formatSpreadsheet(journal)).days).toEqual(listDays(journal));
    }),
    PROPERTY_OPTIONS,
  );
});
