import { isMood, MOOD_NAMES, MOODS } from '../../mood';
import { splitOnPipes, unescapeFormula } from '../../spreadsheetCells';
import { findColumn, getCell, listUnusedColumns, parseRows, type CsvTable } from '../csvTable';
import { parseClockTime, parseTimeSuffix } from '../dateText';
import type { SourceResult } from '../importSource';
import { createRecordSource } from '../recordSource';

const MOOD_BY_NAME = new Map(MOODS.map((mood) => [MOOD_NAMES[mood].toLowerCase(), mood]));
const NUMBER_PATTERN = /^[+-]?\d+(?:[.,]\d+)?$/;

/** Returns a number, which may be out of range, or a name that needs a face. */
function parseMoodCell(cell: string): number | string {
  if (NUMBER_PATTERN.test(cell)) return Number(cell.replace(',', '.'));
  return MOOD_BY_NAME.get(cell.toLowerCase()) ?? cell;
}

export function parseSpreadsheet(table: CsvTable): SourceResult {
  const dateIndex = findColumn(table, 'fulldate', 'date');
  const timeIndex = findColumn(table, 'time');
  const moodIndex = findColumn(table, 'mood');
  const noteIndex = findColumn(table, 'note', 'notes');
  const tagsIndex = findColumn(table, 'tags', 'tag');
  const hasPipes = table.rows.some((cells) => getCell(cells, tagsIndex).includes('|'));

  const rows = parseRows(table, (cells, rowNumber) => {
    const mood = parseMoodCell(getCell(cells, moodIndex));
    if (mood === '') return { rowNumber, reason: 'missingMood' };
    if (typeof mood === 'number' && !isMood(mood))
      return { rowNumber, reason: 'invalidMoodNumber' };

    const dateText = getCell(cells, dateIndex);
    const tagsCell = unescapeFormula(getCell(cells, tagsIndex));
    return {
      rowNumber,
      dateText,
      time: parseClockTime(getCell(cells, timeIndex)) || parseTimeSuffix(dateText),
      mood,
      note: unescapeFormula(getCell(cells, noteIndex)),
      tagNames: hasPipes ? splitOnPipes(tagsCell) : tagsCell.split(','),
    };
  });

  const usedIndexes = [dateIndex, timeIndex, moodIndex, noteIndex, tagsIndex];
  const unusedColumnNames = listUnusedColumns(table, usedIndexes);
  return createRecordSource('spreadsheet', rows, { unusedColumnNames });
}
