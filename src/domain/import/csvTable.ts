import { parse } from 'papaparse';

import { parseDateText } from './dateText';
import { createFailure, type ImportFailure } from './importErrors';
import type { ParsedRow } from './importSource';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;

export interface CsvTable {
  /** The header cells as written. */
  readonly columnNames: readonly string[];
  /** The header cells in lower case, without spaces or underscores: `Full Date` is `fulldate`. */
  readonly columnKeys: readonly string[];
  /** The rows below the header. */
  readonly rows: readonly (readonly string[])[];
  readonly firstRowNumber: number;
}

type TableResult = { readonly status: 'read'; readonly table: CsvTable } | ImportFailure;

function toColumnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_"]/g, '');
}

function hasDateColumn(columnKeys: readonly string[]): boolean {
  return columnKeys.includes('date') || columnKeys.includes('fulldate');
}

function hasMoodColumn(columnKeys: readonly string[]): boolean {
  return columnKeys.includes('mood');
}

/** In `a, "b, c"`, papaparse would read the quotes as text and split the cell at its comma. */
function removeSpacesBeforeQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCell = `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\\n]|$))`;
  return text.replace(new RegExp(quotedCell, 'gm'), '$1$2');
}

function createQuoteFailure(rowNumber: number): ImportFailure {
  return { status: 'failed', error: { code: 'unmatchedQuote', rowNumber } };
}

/**
 * Two stray quotes in different rows parse as one valid cell with line breaks. Such a cell has a
 * line that reaches the cell's own column and has a date in the date column.
 */
function containsAnotherRow(
  cell: string,
  columnIndex: number,
  dateIndex: number,
  delimiter: string,
): boolean {
  if (!cell.includes('\n')) return false;
  const isDate = (text = ''): boolean => typeof parseDateText(text) !== 'string';

  return cell.split('\n').some((line, lineIndex) => {
    const cells = line.split(delimiter);
    // The first line starts at `columnIndex`, and the others at column 0.
    return lineIndex === 0
      ? dateIndex > columnIndex && isDate(cells[dateIndex - columnIndex])
      : cells.length > Math.max(columnIndex, 1) && isDate(cells[dateIndex]);
  });
}

function parseTable(text: string, delimiter: string, headerIndex: number): TableResult {
  const { data, errors } = parse<string[]>(removeSpacesBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
  });
  // An unmatched quote absorbs the rows after it, so skipping one row would hide the loss.
  if (errors[0]) return createQuoteFailure((errors[0].row ?? 0) + 1);

  const columnNames = data[headerIndex] ?? [];
  const table: CsvTable = {
    columnNames,
    columnKeys: columnNames.map(toColumnKey),
    rows: data.slice(headerIndex + 1),
    firstRowNumber: headerIndex + 2,
  };
  const dateIndex = findColumn(table, 'fulldate', 'date');
  const mergedRowIndex = table.rows.findIndex((cells) =>
    cells.some((cell, columnIndex) => containsAnotherRow(cell, columnIndex, dateIndex, delimiter)),
  );
  return mergedRowIndex === -1
    ? { status: 'read', table }
    : createQuoteFailure(table.firstRowNumber + mergedRowIndex);
}

/**
 * The delimiter is the one that yields a row with a date and a mood column. papaparse's own guess
 * compares cell counts, which a title row or a list of tags defeats.
 */
export function readCsvTable(csvText: string): TableResult {
  const text = csvText.replace(/\r\n?/g, '\n');
  const seenKeys: string[][] = [];

  for (const delimiter of DELIMITERS) {
    const keysByRow = parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
    }).data.map((cells) => cells.map(toColumnKey));
    const headerIndex = keysByRow.findIndex((keys) => hasDateColumn(keys) && hasMoodColumn(keys));
    if (headerIndex !== -1) return parseTable(text, delimiter, headerIndex);
    seenKeys.push(...keysByRow);
  }

  if (seenKeys.some(hasDateColumn)) return createFailure('missingMoodColumn');
  return createFailure(seenKeys.some(hasMoodColumn) ? 'missingDateColumn' : 'unknownFormat');
}

/** Returns the column index for the first of `keys` that the header has, or -1. */
export function findColumn(table: CsvTable, ...keys: string[]): number {
  return keys.map((key) => table.columnKeys.indexOf(key)).find((index) => index !== -1) ?? -1;
}

/** Returns the headers of the named columns that are not in `knownIndexes`. */
export function listUnusedColumns(table: CsvTable, knownIndexes: readonly number[]): string[] {
  return table.columnNames
    .map((name) => name.trim())
    .filter((name, index) => name !== '' && !knownIndexes.includes(index));
}

/** Returns the trimmed cell, or '' when the column or the cell is absent. */
export function getCell(cells: readonly string[], columnIndex: number): string {
  return columnIndex === -1 ? '' : (cells[columnIndex] ?? '').trim();
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Calls `parseRow` for each row that is not blank and fits the header. */
export function parseRows(
  { columnKeys, rows, firstRowNumber }: CsvTable,
  parseRow: (cells: readonly string[], rowNumber: number) => ParsedRow,
): ParsedRow[] {
  const parsedRows: ParsedRow[] = [];
  rows.forEach((cells, index) => {
    if (!cells.some(hasText)) return;
    const rowNumber = firstRowNumber + index;
    const hasExtraCells = cells.slice(columnKeys.length).some(hasText);
    parsedRows.push(
      hasExtraCells ? { rowNumber, reason: 'extraCells' } : parseRow(cells, rowNumber),
    );
  });
  return parsedRows;
}
