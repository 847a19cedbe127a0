// Files live in Cache Storage under their URI, where public/fileWorker.js also reads them.

export const DEVICE_ROOT_URI = `${window.location.origin}/device`;

export function openFileCache(): Promise<Cache> {
  return caches.open('device-files');
}

/** Resolves when the service worker answers this page's requests for stored files. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileWorker.js');
  const registration = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      registration.active?.postMessage('claim');
    });
  }
}

/** Reads a stored file, or the `blob:` or `data:` URI that a browser picker returned. */
export async function findBlob(uri: string): Promise<Blob | undefined> {
  const response = uri.startsWith(DEVICE_ROOT_URI) ? await caches.match(uri) : await fetch(uri);
  return response?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) {
    throw new Error(`no file at uri=${uri}`);
  }
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openFileCache()).put(uri, new Response(blob));
}
