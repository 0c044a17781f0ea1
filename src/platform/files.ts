import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { Files } from '@src/core/ports/files';

export interface FileLibraries {
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  picker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
}

// Both are in the cache, which no system backup includes. The picker names its own.
const SHARED_FOLDER = 'exports';
const PICKED_FOLDER = 'DocumentPicker';

// A backup that travelled by mail or chat often comes back under one of the vaguer types.
const BACKUP_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

export const createFiles = ({ fileSystem, picker, sharing }: FileLibraries): Files => {
  const { Directory, File, Paths } = fileSystem;

  const clear = (name: string): void => {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  };

  return {
    // The copy stays: on Android the receiving app may read it after the sheet has closed.
    share: async ({ name, mimeType, parts }) => {
      const file = new File(Paths.cache, SHARED_FOLDER, name);
      file.create({ intermediates: true, overwrite: true });
      for (const part of parts) file.write(part, { append: true });
      await sharing.shareAsync(file.uri, { mimeType });
    },
    pick: async () => {
      clear(PICKED_FOLDER);
      const { assets } = await picker.getDocumentAsync({ type: BACKUP_TYPES });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, text: () => file.text() };
    },
    clearLeftovers: () =>
      Promise.resolve().then(() => [SHARED_FOLDER, PICKED_FOLDER].forEach(clear)),
  };
};
