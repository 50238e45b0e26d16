import { Directory, File } from 'expo-file-system';

import { getDatabaseDirectory } from './database';
import { toReadableFile } from './files';
import type { SnapshotFiles } from './types';

const TEMPORARY_NAME = 'incomplete.tmp';

/** Inside the database directory, so that it shares that directory's exclusion from cloud backup. */
function getSnapshotDirectory(): Directory {
  return new Directory(getDatabaseDirectory(), 'snapshots');
}

export const snapshotFiles: SnapshotFiles = {
  async listNames() {
    const directory = getSnapshotDirectory();
    const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
    return names.filter((name) => name !== TEMPORARY_NAME);
  },

  open: (name) => toReadableFile(new File(getSnapshotDirectory(), name)),

  async write(name, bytes) {
    const file = new File(getSnapshotDirectory(), TEMPORARY_NAME);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    file.rename(name);
  },

  delete: async (name) => new File(getSnapshotDirectory(), name).delete(),
};
