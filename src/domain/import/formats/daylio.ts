import type { Mood } from '../../mood';
import { splitOnPipes } from '../../spreadsheetCells';
import { findColumn, getCell, listUnusedColumns, parseRows, type CsvTable } from '../csvTable';
import { hasFullYear, parseClockTime } from '../dateText';
import type { SourceResult } from '../importSource';
import { joinNotes } from '../notes';
import { createRecordSource } from '../recordSource';

const DEFAULT_MOOD_BY_NAME = new Map<string, Mood>([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

/** Daylio's own columns except the note. The preview reports any other column as left out. */
const DAYLIO_COLUMN_KEYS = [
  'fulldate',
  'year',
  'date',
  'weekday',
  'time',
  'mood',
  'activities',
  'scales',
  'notetitle',
];

// Only known elements are removed, so that a note such as "a < b > c" keeps its text.
const BLOCK_ELEMENT = /<\/?(?:br|p|div|ul|ol|li)\s*\/?>/gi;
const INLINE_ELEMENT = /<\/?(?:b|i|u|s|strike|em|strong)>|<\/?(?:span|font)\b[^<>]*>/gi;
const ENTITY = /&(?:nbsp|amp|lt|gt|quot|#39);/g;
const CHARACTER_BY_ENTITY: Record<string, string> = {
  '&nbsp;': ' ',
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

function removeMarkup(note: string): string {
  return note
    .replace(BLOCK_ELEMENT, '\n')
    .replace(INLINE_ELEMENT, '')
    .replace(ENTITY, (entity) => CHARACTER_BY_ENTITY[entity] ?? entity)
    .trim();
}

export function isDaylioTable({ columnKeys }: CsvTable): boolean {
  return (
    columnKeys.includes('activities') &&
    (columnKeys.includes('fulldate') ||
      (columnKeys.includes('year') && columnKeys.includes('weekday')))
  );
}

export function parseDaylio(table: CsvTable): SourceResult {
  const fullDateIndex = findColumn(table, 'fulldate');
  const dateIndex = findColumn(table, 'date');
  const yearIndex = findColumn(table, 'year');
  const timeIndex = findColumn(table, 'time');
  const moodIndex = findColumn(table, 'mood');
  const activitiesIndex = findColumn(table, 'activities');
  const titleIndex = findColumn(table, 'notetitle');
  const noteIndex = findColumn(table, 'note', 'notes');

  function getDateText(cells: readonly string[]): string {
    if (fullDateIndex !== -1) return getCell(cells, fullDateIndex);
    const date = getCell(cells, dateIndex);
    const year = Number(getCell(cells, yearIndex));
    return date === '' || hasFullYear(date) ? date : `${date} ${year}`;
  }

  const rows = parseRows(table, (cells, rowNumber) => {
    const moodName = getCell(cells, moodIndex);
    if (moodName === '') return { rowNumber, reason: 'missingMood' };
    return {
      rowNumber,
      dateText: getDateText(cells),
      time: parseClockTime(getCell(cells, timeIndex)),
      mood: DEFAULT_MOOD_BY_NAME.get(moodName.toLowerCase()) ?? moodName,
      note: joinNotes([getCell(cells, titleIndex), removeMarkup(getCell(cells, noteIndex))]),
      tagNames: splitOnPipes(getCell(cells, activitiesIndex)),
    };
  });

  const unusedColumnNames = listUnusedColumns(table, [
    ...DAYLIO_COLUMN_KEYS.map((key) => findColumn(table, key)),
    noteIndex,
  ]);
  return createRecordSource('daylio', rows, { unusedColumnNames, isNewestFirst: true });
}
