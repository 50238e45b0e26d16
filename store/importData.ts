import { assertByteLimit } from '@/domain/backup/decodeBackup';
import { parseBackup, type Backup, type ProgressCallback } from '@/domain/backup/parseBackup';
import { mapTables, type TableName, type UserData } from '@/domain/dataset';
import type { ReadableFile, Services } from '@/services/types';

import { openStore, type AppStore, type CommitResult } from './appStore';
import { mergeBackup } from './commands/merge';
import { generateMissingOccurrences } from './commands/recurrences';
import { replaceWithBackup } from './commands/replace';
import { pruneSnapshots, writeSnapshot } from './snapshots';

export type ImportMode = 'merge' | 'replace';

export interface TablePreview {
  fileCount: number;
  mergeAddedCount: number;
  mergeUpdatedCount: number;
  replaceRemovedCount: number;
  /** Records that were edited after the file's version of them. */
  replaceRevertedCount: number;
}

export type ImportPreview = Record<TableName, TablePreview>;

/** Refuses an oversized file before reading it. */
export async function readBackup(file: ReadableFile, onProgress?: ProgressCallback): Promise<Backup> {
  assertByteLimit(file.byteCount);
  return parseBackup(await file.readBytes(), onProgress);
}

export async function previewImport(store: AppStore, backup: Backup): Promise<ImportPreview> {
  const draft = await store.previewCommand(mergeBackup(backup));
  // Occurrences that Replace would generate again do not count as removed.
  const { data: replaced } = await store.previewCommand((replaceDraft) => {
    replaceWithBackup(backup)(replaceDraft);
    generateMissingOccurrences(replaceDraft);
  });
  return mapTables((table) => {
    const localRecords = draft.base[table];
    const { upserted } = draft.getTableChanges(table);
    const mergeUpdatedCount = upserted.filter(({ id }) => localRecords.has(id)).length;
    return {
      fileCount: backup[table].size,
      mergeAddedCount: upserted.length - mergeUpdatedCount,
      mergeUpdatedCount,
      replaceRemovedCount: [...localRecords.keys()].filter((id) => !replaced[table].has(id)).length,
      replaceRevertedCount: [...localRecords.values()].filter(
        ({ id, updatedAt }) => updatedAt > (replaced[table].get(id)?.updatedAt ?? updatedAt),
      ).length,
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

async function createDatabase(services: Services, data: UserData): Promise<void> {
  const store = await openStore(services);
  try {
    await store.execute(replaceWithBackup(data));
  } finally {
    await store.close();
  }
}

/** Renames a database that cannot be opened, and creates a new one that holds `data`. */
export async function recreateDatabase(services: Services, data: UserData): Promise<void> {
  const suffix = String(services.clock.getTime());
  await services.database.archive(suffix);
  try {
    await createDatabase(services, data);
  } catch (error) {
    // An empty database would open normally at the next launch and hide the problem.
    await services.database.unarchive(suffix);
    throw error;
  }
}
