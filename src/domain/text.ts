import { collectGraphemes, countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const LINE_BREAK_RUN = /[\n\v\f\r\u0085\u2028\u2029]+/g;

/** A character is a grapheme cluster, so an emoji of any length counts as one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Segments no further than the cut, so the cost does not depend on the length of `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  let characterCount = 0;
  let endIndex = 0;
  for (const character of splitGraphemes(text)) {
    if (characterCount === maxLength) break;
    characterCount += 1;
    endIndex += character.length;
  }
  return text.slice(0, endIndex);
}

export function toSingleLine(text: string): string {
  return text.replace(LINE_BREAK_RUN, ' ');
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Applies an edit to a single-line field. When `editedText` exceeds `maxLength`, the inserted part is
 * shortened, so the text after the caret is kept.
 */
export function limitEdit(previousText: string, editedText: string, maxLength: number): string {
  const edited = collectGraphemes(toSingleLine(editedText));
  const excessCount = edited.length - maxLength;
  if (excessCount <= 0) return edited.join('');

  const previous = collectGraphemes(previousText);
  const prefixLength = countCommonPrefix(previous, edited);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  const insertionEnd = edited.length - suffixLength;
  const keptEnd = Math.max(prefixLength, insertionEnd - excessCount);
  return [...edited.slice(0, keptEnd), ...edited.slice(insertionEnd)].join('');
}

/** Returns "1 entry" or "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}
