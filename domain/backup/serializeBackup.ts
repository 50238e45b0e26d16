import { LIMITS, MAX_BACKUP_BYTES, SCHEMA_VERSION } from '@/constants/limits';

import { countRecords, mapTables, type Tables, type UserData } from '../dataset';
import { BackupError } from './backupError';

export function assertRecordLimit(tables: Tables): void {
  if (countRecords(tables) > LIMITS.backupRecordCount) throw new BackupError({ type: 'tooManyRecords' });
}

/** Returns UTF-8 JSON. Throws BackupError rather than return a file that exceeds the import limits. */
export function serializeBackup(data: UserData, exportedAt: string): Uint8Array {
  assertRecordLimit(data);
  const bytes = new TextEncoder().encode(
    JSON.stringify({
      schemaVersion: SCHEMA_VERSION,
      exportedAt,
      settings: data.settings,
      ...mapTables((name) => [...data[name].values()]),
    }),
  );
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupError({ type: 'tooLarge' });
  return bytes;
}
