/**
 * The cells that the export prefixes with an apostrophe. Text that already has apostrophes before
 * the formula character gets one more, so that the import can always remove exactly one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

const PIPE_SEPARATED_NAME = /(?:[^|]|\|\|)+/g;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/**
 * Separates names with ` | ` and doubles a `|` inside a name. A lone name with a comma gets a
 * trailing separator, because a column without any `|` is split on commas.
 */
export function joinTagNames(names: readonly string[]): string {
  const cell = names.map((name) => name.replace(/\|/g, '||')).join(' | ');
  return cell.includes(',') && !cell.includes('|') ? `${cell} |` : cell;
}

/** The inverse of `joinTagNames`, except that the names are not trimmed. */
export function splitOnPipes(cell: string): string[] {
  if (!cell.includes('||')) return cell.split('|');
  return (cell.match(PIPE_SEPARATED_NAME) ?? []).map((name) => name.replace(/\|\|/g, '|'));
}
