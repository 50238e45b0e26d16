import type { DatabaseFile, Files, Sharing, SnapshotFiles } from '@/services/types';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME_KEY = 'databaseName';
const SNAPSHOT_CACHE_NAME = 'snapshots';

function getDatabaseName(): string {
  return localStorage.getItem(DATABASE_NAME_KEY) ?? 'startline.db';
}

/** The real expo-sqlite. Its web build cannot rename a file, so archive switches to a new name. */
export const browserDatabase: DatabaseFile = {
  open: () => openDatabaseAsync(getDatabaseName()),
  async archive(suffix) {
    localStorage.setItem(`archive-${suffix}`, getDatabaseName());
    localStorage.setItem(DATABASE_NAME_KEY, `startline-${suffix}.db`);
  },
  unarchive: async (suffix) =>
    localStorage.setItem(DATABASE_NAME_KEY, localStorage.getItem(`archive-${suffix}`)!),
};

export const browserSnapshotFiles: SnapshotFiles = {
  async listNames() {
    const requests = await (await caches.open(SNAPSHOT_CACHE_NAME)).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },
  open: (name) => ({
    // The Cache API has no synchronous size. The size is checked again after reading.
    byteCount: 0,
    readBytes: async () => new Uint8Array(await (await caches.match(`/${name}`))!.arrayBuffer()),
  }),
  write: async (name, bytes) =>
    (await caches.open(SNAPSHOT_CACHE_NAME)).put(`/${name}`, new Response(bytes.slice())),
  delete: async (name) => void (await (await caches.open(SNAPSHOT_CACHE_NAME)).delete(`/${name}`)),
};

export const browserFiles: Files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      input.click();
    }),
  // A browser keeps no copy of a picked or downloaded file.
  clearTemporaryFiles: async () => undefined,
};

function downloadFile(name: string, content: BlobPart, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Downloads what a phone would hand to its share sheet. */
export const browserSharing: Sharing = {
  shareFile: async ({ name, bytes, mimeType }) => downloadFile(name, bytes.slice(), mimeType),
  shareText: async (text) => downloadFile('message.txt', text, 'text/plain'),
};
