import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileStore } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Uses the document directory, because the OS may purge the cache directory. */
export function openFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'attachments');

  return {
    listNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    read: async (name) => new File(directory, name).bytes(),
    getUri: async (name) => new File(directory, name).uri,

    async write(name, bytes) {
      directory.create({ intermediates: true, idempotent: true });
      const temporaryFile = new File(Paths.cache, `${name}.partial`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },

    async openExternally(name, mime) {
      const file = new File(directory, name);
      if (Platform.OS === 'android') {
        await startActivityAsync('android.intent.action.VIEW', {
          data: file.contentUri,
          type: mime,
          flags: FLAG_GRANT_READ_URI_PERMISSION,
        });
      } else {
        await shareAsync(file.uri, { mimeType: mime });
      }
    },

    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}
