import { createFakeDirectory } from './fake-directory';

const DIRECTORY_NAME = 'gallery';
const directory = createFakeDirectory(DIRECTORY_NAME);

export function addToGallery(uri: string): Promise<void> {
  return directory.storeFile(uri, `${Date.now()}.png`);
}

/** Returns the pictures that the app has saved, newest first. */
export async function getSavedPictureUris(): Promise<string[]> {
  const requests = await (await caches.open(DIRECTORY_NAME)).keys();
  const uris = await Promise.all(
    requests.map(({ url }) => directory.getFileUri(new URL(url).pathname.slice(1))),
  );
  return uris.filter((uri) => uri !== null).reverse();
}
