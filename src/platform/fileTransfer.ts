interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
  fileUri: string;
  mime: string;
  /** Multipart text fields, sent beside the part named `file`. */
  fields: Record<string, string>;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

export interface DownloadRequest extends TransferRequest {
  destinationUri: string;
  onProgress: (receivedBytes: number) => void;
}

/** Both methods resolve for every HTTP status, and reject when the transfer does not complete. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Writes the file only for a 2xx status. A rejection can leave a partial file. */
  downloadFile(request: DownloadRequest): Promise<{ status: number }>;
}
