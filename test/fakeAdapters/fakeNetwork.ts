import type { AxiosAdapter } from 'axios';

import type { Connectivity, NetworkStatus } from '../../src/platform/connectivity';
import type { FileSystem } from '../../src/platform/fileSystem';
import type { DownloadRequest, FileTransfer, UploadRequest } from '../../src/platform/fileTransfer';

export type RequestHandler = (request: Request) => Promise<Response>;

/** Settles as `response` does, or rejects when `signal` aborts. */
function waitForResponse(response: Promise<Response>, signal: AbortSignal): Promise<Response> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('request aborted'));
    signal.addEventListener('abort', handleAbort, { once: true });
    // Node retains an AbortSignal.any() signal that has a listener, and with it the test's modules.
    void response
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
    signal.throwIfAborted();
  });
}

/** The phone's link to a server, which is the fake server's handler or `fetch`. */
export class FakeNetwork implements Connectivity, FileTransfer {
  private status: NetworkStatus = 'online';
  private readonly listeners = new Set<(status: NetworkStatus) => void>();

  constructor(
    private readonly handleRequest: RequestHandler,
    private readonly fileSystem: FileSystem,
  ) {}

  setStatus(status: NetworkStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener(status));
  }

  watchNetworkStatus(listener: (status: NetworkStatus) => void): () => void {
    this.listeners.add(listener);
    listener(this.status);
    return () => this.listeners.delete(listener);
  }

  readonly sendAxiosRequest: AxiosAdapter = async (config) => {
    // ApiClient always passes an AbortSignal, and axios has already serialised the body.
    const response = await this.sendRequest(String(config.url), config.signal as AbortSignal, {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data as string | undefined,
    });
    return {
      config,
      status: response.status,
      statusText: '',
      headers: {},
      data: await response.text(),
    };
  };

  async uploadFile(request: UploadRequest): Promise<{ status: number; body: string }> {
    const { url, method, headers, signal } = request;
    const bytes = await this.fileSystem.readBytes(request.fileUri);
    const body = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([bytes], { type: request.mime }), 'upload');
    request.onProgress(bytes.length / 2, bytes.length);
    const response = await this.sendRequest(url, signal, { method, headers, body });
    return { status: response.status, body: await response.text() };
  }

  async downloadFile(request: DownloadRequest): Promise<{ status: number }> {
    const response = await this.sendRequest(request.url, request.signal, {
      headers: request.headers,
    });
    if (response.ok) {
      const bytes = new Uint8Array(await response.arrayBuffer());
      await this.fileSystem.writeBytes(request.destinationUri, bytes);
      request.onProgress(bytes.length);
    }
    return { status: response.status };
  }

  private async sendRequest(
    url: string,
    signal: AbortSignal,
    init: RequestInit,
  ): Promise<Response> {
    if (this.status !== 'online') {
      throw new Error(`request failed with network status=${this.status}`);
    }
    return waitForResponse(this.handleRequest(new Request(url, init)), signal);
  }
}
