import axios from 'axios';

import { isSuccessStatus } from '../../../src/api/responses';
import type { FileTransfer } from '../../../src/platform/fileTransfer';
import { readBlob, writeBlob } from './blobStore';

export const fileTransfer: FileTransfer = {
  async uploadFile({ fileUri, mime, fields, onProgress, ...request }) {
    const file = new File([await readBlob(fileUri)], 'upload', { type: mime });
    const response = await axios.request<string>({
      ...request,
      data: axios.toFormData({ ...fields, file }),
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total = file.size }) => onProgress(loaded, total),
    });
    return { status: response.status, body: response.data };
  },

  async downloadFile({ destinationUri, onProgress, ...request }) {
    const response = await axios.request<Blob>({
      ...request,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    if (isSuccessStatus(response.status)) {
      await writeBlob(destinationUri, response.data);
    }
    return { status: response.status };
  },
};
