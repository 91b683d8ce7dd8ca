import { parse, unparse } from 'papaparse';

import { importText, readFixture, readSource } from './importHelpers';

const BYTE_ORDER_MARK = '\ufeff';
const ANSWERS = { moods: { frazzled: 2, 'alla grande': 5, 'così così': 3 }, dateOrder: 'dayFirst' };

/** Omits row numbers, which a variant can change. */
function summarizeImport(text) {
  const { days, preview } = importText(text, ANSWERS);
  const skippedRows = preview.skippedRows.map(({ reason }) => reason);
  return { questions: readSource(text).questions, days, preview: { ...preview, skippedRows } };
}

function formatCsv(rows, options = {}) {
  return unparse(rows, { newline: '\n', ...options });
}

function changeHeaderCase(rows) {
  const headerIndex = rows.findIndex((cells) => cells.some((cell) => /^date$/i.test(cell)));
  return rows.map((cells, index) =>
    index === headerIndex ? cells.map((cell) => cell.toUpperCase()) : cells,
  );
}

const addTitleRow = (rows) => [['My moods, 2026'], ...rows];
const addBlankRows = (rows) => rows.flatMap((cells) => [cells, [''], cells.map(() => '')]);

describe.each([
  ['daylio-current.csv', ','],
  ['daylio-2018.csv', ','],
  ['daylio-italian.csv', ','],
  ['spreadsheet.csv', ';'],
  ['spreadsheet-ambiguous-dates.csv', ','],
])('%s', (fileName, delimiter) => {
  const text = readFixture(fileName);
  const rows = parse(text, { delimiter, skipEmptyLines: true }).data;

  test.each([
    ['no byte order mark', formatCsv(rows)],
    ['a byte order mark', BYTE_ORDER_MARK + formatCsv(rows)],
    ['CRLF', formatCsv(rows, { newline: '\r\n' })],
    ['semicolons', formatCsv(rows, { delimiter: ';' })],
    ['tabs', formatCsv(rows, { delimiter: '\t' })],
    ['every cell quoted', formatCsv(rows, { quotes: true })],
    ['an upper-case header', formatCsv(changeHeaderCase(rows))],
    ['a title row', formatCsv(addTitleRow(rows))],
    ['blank rows', formatCsv(addBlankRows(rows))],
    [
      'several changes at once',
      BYTE_ORDER_MARK +
        formatCsv(addBlankRows(addTitleRow(changeHeaderCase(rows))), {
          delimiter: ';',
          newline: '\r\n',
        }),
    ],
  ])('gives the same result with %s', (_variant, resavedText) => {
    expect(summarizeImport(resavedText)).toEqual(summarizeImport(text));
  });
});

describe.each(['pixels.json', 'pixy.json', 'moodinator.json'])('%s', (fileName) => {
  const text = readFixture(fileName);

  test.each([
    ['a byte order mark', BYTE_ORDER_MARK + text],
    ['CRLF', text.replaceAll('\n', '\r\n')],
  ])('gives the same result with %s', (_variant, resavedText) => {
    expect(summarizeImport(resavedText)).toEqual(summarizeImport(text));
  });
});
