import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files, ReadableFile } from './types';

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function toReadableFile(file: File): ReadableFile {
  return { byteCount: file.size, readBytes: () => file.bytes() };
}

export const files: Files = {
  async pickFile() {
    // Providers report JSON as application/octet-stream, so every type is accepted and the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? toReadableFile(new File(assets[0].uri)) : null;
  },

  async clearTemporaryFiles() {
    // expo-document-picker copies a picked file into DocumentPicker on both platforms.
    for (const directory of [getExportDirectory(), new Directory(Paths.cache, 'DocumentPicker')]) {
      if (directory.exists) directory.delete();
    }
  },
};
