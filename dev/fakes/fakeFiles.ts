import type { Files, ReadableFile, SharedFile, Sharing, SnapshotFiles } from '@/services/types';

export function createMemoryFile(bytes: Uint8Array): ReadableFile {
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

export class FakeFiles implements Files {
  /** What the picker returns. Null means that the user cancels. */
  pickedFile: ReadableFile | null = null;
  clearCount = 0;

  async pickFile(): Promise<ReadableFile | null> {
    return this.pickedFile;
  }

  async clearTemporaryFiles(): Promise<void> {
    this.clearCount++;
  }
}

export class FakeSnapshotFiles implements SnapshotFiles {
  readonly bytesByName = new Map<string, Uint8Array>();

  async listNames(): Promise<string[]> {
    return [...this.bytesByName.keys()];
  }

  open(name: string): ReadableFile {
    return createMemoryFile(this.bytesByName.get(name) ?? new Uint8Array());
  }

  async write(name: string, bytes: Uint8Array): Promise<void> {
    this.bytesByName.set(name, bytes);
  }

  async delete(name: string): Promise<void> {
    this.bytesByName.delete(name);
  }
}

export class FakeSharing implements Sharing {
  readonly files: SharedFile[] = [];
  readonly texts: string[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.files.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }
}
