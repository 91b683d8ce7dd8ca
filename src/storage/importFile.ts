import {
  createFailure,
  type FixedErrorCode,
  type ImportFailure,
} from '@/domain/import/importErrors';
import { createBackupSource, type SourceResult } from '@/domain/import/importSource';
import { parseImportText } from '@/domain/import/parseImportText';
import type { Journal } from '@/domain/journal';

import { decodeJournal } from './journalCodec';

export type BackupResult = { readonly status: 'read'; readonly journal: Journal } | ImportFailure;

/** Matched against the first bytes, each as the character with that code. */
const SIGNATURES: readonly { pattern: RegExp; code: FixedErrorCode }[] = [
  { pattern: /^PK(?:\x03\x04|\x05\x06)/, code: 'zip' },
  { pattern: /^%PDF-/, code: 'pdf' },
  // JPEG, PNG, GIF, WebP, and the container of HEIC, AVIF and MP4.
  { pattern: /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/, code: 'photo' },
  // UTF-16 without a byte order mark can be valid UTF-8.
  { pattern: /^[^]?\0/, code: 'notUtf8' },
];
const SIGNATURE_LENGTH = 12;

function decodeText(bytes: Uint8Array): string | ImportFailure {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const signature = SIGNATURES.find(({ pattern }) => pattern.test(prefix));
  if (signature) return createFailure(signature.code);

  try {
    // Expo provides TextDecoder on Hermes. It removes a byte order mark.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.trim() === '' ? createFailure('empty') : text;
  } catch {
    return createFailure('notUtf8');
  }
}

/** Returns null when `text` does not present itself as a stored document. */
function decodeBackup(text: string): BackupResult | null {
  if (!text.trimStart().startsWith('{') || !text.includes('"schemaVersion"')) return null;

  const result = decodeJournal(text);
  if (result.status === 'valid') return { status: 'read', journal: result.journal };
  return createFailure(result.status === 'newerVersion' ? 'newerVersion' : 'damagedBackup');
}

/** Reads a backup or another app's export. Never throws. */
export function readImportFile(bytes: Uint8Array): SourceResult {
  const text = decodeText(bytes);
  if (typeof text !== 'string') return text;

  const backup = decodeBackup(text);
  if (backup === null) return parseImportText(text);
  return backup.status === 'read'
    ? { status: 'read', source: createBackupSource(backup.journal) }
    : backup;
}

/** Reads the whole journal of a backup, with its settings. Never throws. */
export function readBackupFile(bytes: Uint8Array): BackupResult {
  const text = decodeText(bytes);
  if (typeof text === 'string') return decodeBackup(text) ?? createFailure('notBackup');
  return text.error.code === 'empty' ? text : createFailure('notBackup');
}
