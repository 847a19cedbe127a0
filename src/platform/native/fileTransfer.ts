import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../fileTransfer';
import { prepareDestination } from './fileSystem';

// A download reports a non-2xx status only in its error message. Android adds the colon.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, method, fileUri, mime, fields, headers, signal, onProgress }) {
    return new File(fileUri).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
  },

  async downloadFile({ url, destinationUri, headers, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, prepareDestination(destinationUri), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: 200 };
    } catch (error) {
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) {
        throw error;
      }
      return { status: Number(status) };
    }
  },
};
