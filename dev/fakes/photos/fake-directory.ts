import type { DraftFiles } from '@/services/photos/types';

/** Keeps files in the browser's Cache Storage, which survives a reload and holds full-size photos. */
export function createFakeDirectory(directoryName: string): DraftFiles {
  const urisByFileName = new Map<string, string>();

  return {
    async storeFile(temporaryUri, fileName) {
      const cache = await caches.open(directoryName);
      const blob = await (await fetch(temporaryUri)).blob();
      await cache.put(`/${fileName}`, new Response(blob));
    },
    async getFileUri(fileName) {
      const response = await caches.match(`/${fileName}`, { cacheName: directoryName });
      if (!response) return null;
      const uri = urisByFileName.get(fileName) ?? URL.createObjectURL(await response.blob());
      urisByFileName.set(fileName, uri);
      return uri;
    },
    async deleteFile(fileName) {
      const cache = await caches.open(directoryName);
      await cache.delete(`/${fileName}`);
    },
  };
}
