/** Android accepts a value over about 2 MiB and then cannot read it back. */
const MAX_DOCUMENT_BYTES = 1_900_000;

/** A UTF-16 code unit takes at most three bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** A document that is no larger than `storedText` always fits, so deleting works at any size. */
export function fitsSizeLimit(text: string, storedText: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_DOCUMENT_BYTES) return true;

  const byteCount = countUtf8Bytes(text);
  return byteCount <= MAX_DOCUMENT_BYTES || byteCount <= countUtf8Bytes(storedText);
}
