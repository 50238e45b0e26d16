import { assertByteLimit } from '@/domain/backup/decodeBackup';
import { parseBackup, type Backup, type ProgressCallback } from '@/domain/backup/parseBackup';
import { mapTables, type TableName, type UserData } from '@/domain/dataset';
import type { ReadableFile, Services } from '@/services/types';

import { openStore, type AppStore, type CommitResult } from './appStore';
import { mergeBackup, replaceWithBackup } from './commands/import';
import { pruneSnapshots, writeSnapshot } from './snapshots';

export type ImportMode = 'merge' | 'replace';

export interface TablePreview {
  fileCount: number;
  mergeAddedCount: number;
  mergeUpdatedCount: number;
  replaceRemovedCount: number;
}

export type ImportPreview = Record<TableName, TablePreview>;

/** Refuses an oversized file before reading it. */
export async function readBackup(file: ReadableFile, onProgress?: ProgressCallback): Promise<Backup> {
  assertByteLimit(file.byteCount);
  return parseBackup(await file.readBytes(), onProgress);
}

export async function previewImport(store: AppStore, backup: Backup): Promise<ImportPreview> {
  const draft = await store.preview(mergeBackup(backup));
  return mapTables((table) => {
    const localRecords = draft.base[table];
    const { upserted } = draft.getTableChanges(table);
    const mergeUpdatedCount = upserted.filter(({ id }) => localRecords.has(id)).length;
    return {
      fileCount: backup[table].size,
      mergeAddedCount: upserted.length - mergeUpdatedCount,
      mergeUpdatedCount,
      replaceRemovedCount: [...localRecords.keys()].filter((id) => !backup[table].has(id)).length,
    };
  });
}

/** Writes a snapshot of the current data, then imports in one transaction. Without a snapshot it imports nothing. */
export async function importBackup(
  store: AppStore,
  backup: Backup,
  mode: ImportMode,
  onProgress?: ProgressCallback,
): Promise<CommitResult> {
  const { services } = store;
  let snapshotName: string | undefined;
  const logCleanupError = (error: unknown): void => services.logError('Deleting a snapshot failed', error);
  try {
    const result = await store.execute(mode === 'merge' ? mergeBackup(backup) : replaceWithBackup(backup), {
      onProgress,
      beforeWrite: async (data) => {
        snapshotName = await writeSnapshot(services, 'import', data);
      },
    });
    await pruneSnapshots(services, 'import').catch(logCleanupError);
    return result;
  } catch (error) {
    // Snapshots of failed attempts would otherwise displace those of real imports.
    if (snapshotName) await services.snapshotFiles.delete(snapshotName).catch(logCleanupError);
    throw error;
  }
}

/** Renames a database that cannot be opened, and creates a new one that holds `data`. */
export async function recreateDatabase(services: Services, data: UserData): Promise<void> {
  await services.database.archive(String(services.clock.getTime()));
  const store = await openStore(services);
  try {
    await store.execute(replaceWithBackup(data));
  } finally {
    await store.close();
  }
}
