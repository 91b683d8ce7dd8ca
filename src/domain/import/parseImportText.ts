import { readCsvTable } from './csvTable';
import { isDaylioTable, parseDaylio } from './formats/daylio';
import { isMoodinatorItem, parseMoodinator } from './formats/moodinator';
import { isPixelsItem, parsePixels } from './formats/pixels';
import { isPixyExport, parsePixy } from './formats/pixy';
import { parseSpreadsheet } from './formats/spreadsheet';
import { createFailure } from './importErrors';
import type { SourceResult } from './importSource';
import { isJsonObject, toArray, toObject } from './jsonValues';

/** An object, or an array of objects. A CSV title such as `[2026]` does not match. */
const JSON_START = /^\s*(?:\{|\[\s*(?:[{\]]|$))/;

function parseJson(text: string): SourceResult {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    return createFailure('damagedJson');
  }
  if (isJsonObject(root)) {
    return isPixyExport(root) ? parsePixy(root) : createFailure('unknownFormat');
  }

  const items = toArray(root).map(toObject);
  if (items.some(isPixelsItem)) return parsePixels(items);
  if (items.some(isMoodinatorItem)) return parseMoodinator(items);
  return createFailure(items.length === 0 ? 'noRows' : 'unknownFormat');
}

function parseCsv(text: string): SourceResult {
  const result = readCsvTable(text);
  if (result.status === 'failed') return result;
  return isDaylioTable(result.table) ? parseDaylio(result.table) : parseSpreadsheet(result.table);
}

/** Recognizes every format except the backup by its content. */
export function parseImportText(text: string): SourceResult {
  return JSON_START.test(text) ? parseJson(text) : parseCsv(text);
}
