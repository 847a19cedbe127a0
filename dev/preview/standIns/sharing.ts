import type { Sharing } from '../../../src/platform/sharing';
import { readBlob } from './blobStore';

/** Downloads a shared file, and copies shared text to the clipboard. */
export const sharing: Sharing = {
  async shareFile(uri, mime) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mime }));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
  },

  shareText: (text) => navigator.clipboard.writeText(text),
};
