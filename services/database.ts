import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './types';

const DATABASE_NAME = 'startline.db';

/** The write-ahead log is renamed first: left behind, it would be applied to the new database. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', ''];

/** expo-sqlite's default directory on both platforms. plugins/withBackupExclusion.js keeps it out of iCloud. */
export function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function getArchiveName(suffix: string): string {
  return `startline-${suffix}.db`;
}

function listDatabaseFiles(name: string): { file: File; fileSuffix: string }[] {
  return DATABASE_FILE_SUFFIXES.map((fileSuffix) => ({
    file: new File(getDatabaseDirectory(), name + fileSuffix),
    fileSuffix,
  })).filter(({ file }) => file.exists);
}

function renameDatabase(name: string, newName: string): void {
  for (const { file, fileSuffix } of listDatabaseFiles(name)) file.rename(newName + fileSuffix);
}

export const database: DatabaseFile = {
  // A new connection, so that a retry does not receive the cached connection that failed.
  open: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),

  async archive(suffix) {
    renameDatabase(DATABASE_NAME, getArchiveName(suffix));
  },

  async unarchive(suffix) {
    for (const { file } of listDatabaseFiles(DATABASE_NAME)) file.delete();
    renameDatabase(getArchiveName(suffix), DATABASE_NAME);
  },
};
