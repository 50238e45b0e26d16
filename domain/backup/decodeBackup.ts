import { LIMITS, MAX_BACKUP_BYTES } from '@/constants/limits';

import { BackupError } from './backupError';
import { isExportedCsv } from './csv';

const [QUOTE, BACKSLASH, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] = [...'"\\[]{}'].map(
  (character) => character.charCodeAt(0),
);

export function assertByteLimit(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError({ type: 'tooLarge' });
}

/** Runs before JSON.parse, which can exhaust the stack or the heap on deep nesting. */
function assertNestingLimit(bytes: Uint8Array): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (byte === BACKSLASH) index++;
    else if (isInString) continue;
    else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth--;
    else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
      if (++depth > LIMITS.backupNestingDepth) throw new BackupError({ type: 'tooDeep' });
    }
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    // TextDecoder strips a byte-order mark. `fatal` rejects other encodings instead of corrupting their text.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError({ type: 'notUtf8' });
  }
}

/** Returns the JSON value in `bytes`, or throws BackupError. */
export function decodeBackup(bytes: Uint8Array): unknown {
  assertByteLimit(bytes.length);
  const text = decodeText(bytes);
  if (!text.trim()) throw new BackupError({ type: 'empty' });
  if (isExportedCsv(text)) throw new BackupError({ type: 'csv' });
  assertNestingLimit(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ type: 'notJson' });
  }
}
