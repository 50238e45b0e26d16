import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { database, getDatabaseDirectory } from './database';
import { files, getExportDirectory } from './files';
import { sharing } from './sharing';
import { snapshotFiles } from './snapshotFiles';

// expo-file-system runs on the in-memory file system that jest-expo provides.
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x7b, 0x7d);

function createFile(directory: Directory, name: string) {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

afterEach(async () => {
  await files.clearTemporaryFiles();
  if (getDatabaseDirectory().exists) getDatabaseDirectory().delete();
});

test('field report 17: a file reported as application/octet-stream without a size can be picked', async () => {
  const { uri } = createFile(new Directory(Paths.cache, 'DocumentPicker'), 'backup');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, mimeType: 'application/octet-stream', size: null }],
  });
  const file = await files.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect([file?.byteCount, await file?.readBytes()]).toEqual([5, BYTES]);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test('a file is shared from the cache with its MIME type and an anchor', async () => {
  await sharing.shareFile({ name: 'tasks.csv', mimeType: 'text/csv', bytes: BYTES });
  const file = new File(Paths.cache, 'exports', 'tasks.csv');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/csv',
    anchor: expect.objectContaining({ width: 1 }),
  });
  expect(await file.bytes()).toEqual(BYTES);
});

test('clearTemporaryFiles deletes shared files', async () => {
  const file = createFile(getExportDirectory(), 'backup.json');
  await files.clearTemporaryFiles();
  expect(file.exists).toBe(false);
});

test('a snapshot is stored inside the database directory', async () => {
  await snapshotFiles.write('daily-1-1.json', BYTES);
  expect(await new File(Paths.document, 'SQLite', 'snapshots', 'daily-1-1.json').bytes()).toEqual(BYTES);
});

test('an interrupted snapshot is not listed', async () => {
  await snapshotFiles.write('daily-1-1.json', BYTES);
  createFile(new Directory(getDatabaseDirectory(), 'snapshots'), 'incomplete.tmp');
  expect(await snapshotFiles.listNames()).toEqual(['daily-1-1.json']);
});

test('archive renames the database together with its write-ahead log', async () => {
  for (const name of ['startline.db', 'startline.db-wal']) createFile(getDatabaseDirectory(), name);
  await database.archive('42');
  expect(
    getDatabaseDirectory()
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['startline-42.db', 'startline-42.db-wal']);
});

test('unarchive puts the old database back and drops the new one’s log', async () => {
  createFile(getDatabaseDirectory(), 'startline.db');
  await database.archive('42');
  for (const name of ['startline.db', 'startline.db-wal']) createFile(getDatabaseDirectory(), name);
  await database.unarchive('42');
  expect(
    getDatabaseDirectory()
      .list()
      .map(({ name }) => name),
  ).toEqual(['startline.db']);
});
