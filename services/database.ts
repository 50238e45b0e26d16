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

export const database: DatabaseFile = {
  // A new connection, so that a retry does not receive the cached connection that failed.
  open: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),

  async archive(suffix) {
    for (const fileSuffix of DATABASE_FILE_SUFFIXES) {
      const file = new File(getDatabaseDirectory(), DATABASE_NAME + fileSuffix);
      if (file.exists) file.rename(`startline-${suffix}.db${fileSuffix}`);
    }
  },
};
