import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from './types';

export function openFileStore(): FileStore {
  const store = createStore('daymark', 'attachments');
  const objectUrls = new Map<string, string>();

  async function readBlob(name: string): Promise<Blob> {
    const blob = await get<Blob>(name, store);
    if (!blob) throw new Error(`File ${name} is not in IndexedDB`);
    return blob;
  }

  async function getUri(name: string): Promise<string> {
    const url = objectUrls.get(name) ?? URL.createObjectURL(await readBlob(name));
    objectUrls.set(name, url);
    return url;
  }

  return {
    listNames: () => keys<string>(store),
    read: async (name) => new Uint8Array(await (await readBlob(name)).arrayBuffer()),
    getUri,

    async write(name, bytes, mime) {
      await set(name, new Blob([bytes], { type: mime }), store);
      // Asks the browser not to evict this origin. The API exists in secure contexts only.
      if (window.isSecureContext) void navigator.storage.persist();
    },

    async openExternally(name) {
      const href = await getUri(name);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    async remove(name) {
      const url = objectUrls.get(name);
      if (url) URL.revokeObjectURL(url);
      objectUrls.delete(name);
      await del(name, store);
    },
  };
}
