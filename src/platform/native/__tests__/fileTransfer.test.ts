import { File, Paths, UploadType } from 'expo-file-system';

import { fileTransfer } from '../fileTransfer';

function buildRequest(overrides) {
  return {
    url: 'https://api.test/resource',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

afterEach(() => jest.restoreAllMocks());

describe('uploadFile', () => {
  async function uploadPhoto(result = { status: 200, body: '{}', headers: {} }) {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue(result);
    const request = buildRequest({
      method: 'POST',
      fileUri: Paths.join(Paths.document, 'photo.jpg'),
      mime: 'image/jpeg',
      fields: { fieldId: 'photos' },
    });
    const response = await fileTransfer.uploadFile(request);
    return { request, response, options: upload.mock.lastCall[1] };
  }

  it('sends a cancellable multipart request in a foreground session', async () => {
    const { request, options } = await uploadPhoto();

    expect(options).toMatchObject({
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: { fieldId: 'photos' },
      headers: request.headers,
      signal: request.signal,
      sessionType: 'foreground',
    });
  });

  it('resolves with the status and body of a refusal', async () => {
    const refusal = { status: 422, body: '{"code":"attachment_mismatch"}' };

    const { response } = await uploadPhoto({ ...refusal, headers: {} });

    expect(response).toMatchObject(refusal);
  });

  it('reports the sent and total bytes', async () => {
    const { request, options } = await uploadPhoto();

    options.onProgress({ bytesSent: 8192, totalBytes: 614_912 });

    expect(request.onProgress).toHaveBeenCalledWith(8192, 614_912);
  });
});

describe('downloadFile', () => {
  const destinationUri = Paths.join(Paths.cache, 'layers/extent.geojson');

  function rejectDownload(reason) {
    const error = new Error(`Unable to download a file: ${reason}`);
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(error);
    return fileTransfer.downloadFile(buildRequest({ destinationUri }));
  }

  it.each([
    ['iOS', 'response has status 401'],
    ['Android', 'response has status: 401'],
  ])('resolves with the status in the %s error message', async (_platform, reason) => {
    expect(await rejectDownload(reason)).toEqual({ status: 401 });
  });

  it('rejects when the connection fails', async () => {
    await expect(rejectDownload('Failed to connect to api.test (port 443)')).rejects.toThrow(
      'Failed to connect',
    );
  });

  it('reports the received bytes of a response of unknown length', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockResolvedValue(new File(destinationUri));
    const request = buildRequest({ destinationUri });
    await fileTransfer.downloadFile(request);

    download.mock.lastCall[2].onProgress({ bytesWritten: 4096, totalBytes: -1 });

    expect(request.onProgress).toHaveBeenCalledWith(4096);
  });
});
