import axios from 'axios';

import { getErrorCode } from '../core/errors';
import type { DeviceAdapters } from '../platform/adapters';
import { runWithInactivityTimeout } from './inactivityTimeout';
import { createStatusError, isSuccessStatus, parseResponse } from './responses';

const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 60_000;

interface Authentication {
  /** Throws an `unauthenticated` error when the user is signed out. */
  getToken(): string;
  onTokenRefused(token: string): void;
}

interface RequestOptions {
  query?: object;
  body?: object;
}

export interface UploadOptions {
  method?: 'POST' | 'PUT';
  fileUri: string;
  mime: string;
  fields?: Record<string, string>;
  onProgress?: (sentBytes: number, totalBytes: number) => void;
  cancelSignal?: AbortSignal;
}

export interface DownloadOptions {
  query?: object;
  destinationUri: string;
  onProgress?: (receivedBytes: number) => void;
  cancelSignal?: AbortSignal;
}

type Transport = Pick<DeviceAdapters, 'apiUrl' | 'httpAdapter' | 'fileTransfer'>;
type HeaderMap = Record<string, string>;

/** Calls the API as one user, or anonymously. Every failure is an `AppError`. */
export class ApiClient {
  constructor(
    private readonly transport: Transport,
    private readonly authentication?: Authentication,
  ) {}

  /** `Result` is the route's response type in the OpenAPI file. */
  async requestJson<Result>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    { query, body }: RequestOptions = {},
  ): Promise<Result> {
    return this.sendWithToken(async (headers) => {
      const response = await runWithInactivityTimeout(
        { timeoutMs: REQUEST_TIMEOUT_MS },
        ({ signal, reportActivity }) =>
          axios.request<string>({
            adapter: this.transport.httpAdapter,
            method,
            url: this.buildUrl(path, query),
            data: body,
            headers,
            signal,
            responseType: 'text',
            validateStatus: null,
            onDownloadProgress: reportActivity,
          }),
      );
      return parseResponse(response.status, response.data) as Result;
    });
  }

  /** Streams a file from disk as multipart form data. */
  async uploadFile<Result>(path: string, options: UploadOptions): Promise<Result> {
    const { method = 'POST', fileUri, mime, fields = {}, onProgress, cancelSignal } = options;
    return this.sendWithToken(async (headers) => {
      const response = await runWithInactivityTimeout(
        { timeoutMs: TRANSFER_TIMEOUT_MS, cancelSignal },
        ({ signal, reportActivity }) =>
          this.transport.fileTransfer.uploadFile({
            url: this.buildUrl(path),
            method,
            fileUri,
            mime,
            fields,
            headers,
            signal,
            onProgress(sentBytes, totalBytes) {
              reportActivity();
              onProgress?.(sentBytes, totalBytes);
            },
          }),
      );
      return parseResponse(response.status, response.body) as Result;
    });
  }

  /** Streams a response to disk. A failure can leave a partial file at `destinationUri`. */
  async downloadFile(path: string, options: DownloadOptions): Promise<void> {
    const { query, destinationUri, onProgress, cancelSignal } = options;
    const { status } = await this.sendWithToken((headers) =>
      runWithInactivityTimeout(
        { timeoutMs: TRANSFER_TIMEOUT_MS, cancelSignal },
        ({ signal, reportActivity }) =>
          this.transport.fileTransfer.downloadFile({
            url: this.buildUrl(path, query),
            destinationUri,
            headers,
            signal,
            onProgress(receivedBytes) {
              reportActivity();
              onProgress?.(receivedBytes);
            },
          }),
      ),
    );
    if (status === 401) {
      // A download exposes no error body, so a JSON request tells an expired token from a proxy.
      await this.requestJson('GET', '/auth/me');
    }
    if (!isSuccessStatus(status)) {
      throw createStatusError(status);
    }
  }

  private buildUrl(path: string, query?: object): string {
    return axios.getUri({ url: this.transport.apiUrl + path, params: query });
  }

  private async sendWithToken<Result>(
    sendRequest: (headers: HeaderMap) => Promise<Result>,
  ): Promise<Result> {
    if (!this.authentication) {
      return sendRequest({});
    }
    const token = this.authentication.getToken();
    try {
      return await sendRequest({ Authorization: `Bearer ${token}` });
    } catch (error) {
      if (getErrorCode(error) === 'unauthenticated') {
        this.authentication.onTokenRefused(token);
      }
      throw error;
    }
  }
}
