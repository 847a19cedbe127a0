import { FakePhone } from '../../../test/fakeAdapters/fakePhone';
import { ApiClient } from '../client';

const FILE_URI = 'file:///documents/photo.jpg';
const UPLOAD_OPTIONS = { fileUri: FILE_URI, mime: 'image/jpeg' };

const stallRequest = () => new Promise(() => undefined);
const refuseToken = async () =>
  Response.json({ code: 'unauthenticated', detail: 'expired' }, { status: 401 });

function createClient(respond) {
  const handleRequest = jest.fn(respond);
  const phone = new FakePhone(handleRequest);
  phone.fileSystem.files.set(FILE_URI, new Uint8Array(8));
  const onTokenRefused = jest.fn();
  const api = new ApiClient(phone.startProcess(), { getToken: () => 'token-1', onTokenRefused });
  return { api, phone, handleRequest, onTokenRefused };
}

/** Returns the error code of `request`, or "pending", after `durationMs`. */
async function getOutcomeAfter(request, durationMs) {
  let outcome = 'pending';
  request.catch((error) => (outcome = error.code));
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requestJson', () => {
  it('sends the bearer token', async () => {
    const { api, handleRequest } = createClient(async () => Response.json({}));

    await api.requestJson('GET', '/auth/me');

    expect(handleRequest.mock.lastCall[0].headers.get('Authorization')).toBe('Bearer token-1');
  });

  it('encodes query values and omits null ones', async () => {
    const { api, handleRequest } = createClient(async () => Response.json({}));
    const query = { search: 'A&B 100% #2', from: '2027-01-08T00:00:00+11:00' };

    await api.requestJson('GET', '/surveys', { query: { ...query, cursor: null } });

    const { searchParams } = new URL(handleRequest.mock.lastCall[0].url);
    expect(Object.fromEntries(searchParams)).toEqual(query);
  });

  it('returns null for status 204', async () => {
    const { api } = createClient(async () => new Response(null, { status: 204 }));

    expect(await api.requestJson('POST', '/auth/logout')).toBeNull();
  });

  it.each([
    [410, '{"code":"invite_expired","detail":"late"}', 'invite_expired'],
    [409, '{"code":"added_in_a_later_release","detail":"new"}', 'unknown'],
    [200, '<html>Log in to Wi-Fi</html>', 'invalid_response'],
    [200, '{"items":[', 'invalid_response'],
    [413, '<html>Request Entity Too Large</html>', 'payload_too_large'],
    [502, '<html>Bad Gateway</html>', 'internal_error'],
  ])('maps status %i with body %s to %s', async (status, body, code) => {
    const { api } = createClient(async () => new Response(body, { status }));

    await expect(api.requestJson('GET', '/projects')).rejects.toMatchObject({
      code,
      httpStatus: status,
    });
  });

  it('maps a network failure to no_connection', async () => {
    const { api, phone } = createClient(stallRequest);
    phone.network.setStatus('disconnected');

    await expect(api.requestJson('GET', '/projects')).rejects.toMatchObject({
      code: 'no_connection',
    });
  });

  it('reports the token that the API refused', async () => {
    const { api, onTokenRefused } = createClient(refuseToken);

    await Promise.allSettled([api.requestJson('GET', '/projects')]);

    expect(onTokenRefused).toHaveBeenCalledWith('token-1');
  });

  it.each([
    [29_999, 'pending'],
    [30_000, 'timeout'],
  ])('after %i ms without a response has the outcome %s', async (durationMs, expectedOutcome) => {
    const { api } = createClient(stallRequest);

    expect(await getOutcomeAfter(api.requestJson('GET', '/projects'), durationMs)).toBe(
      expectedOutcome,
    );
  });
});

describe('uploadFile', () => {
  it('times out after 60 seconds without progress', async () => {
    const { api } = createClient(stallRequest);

    expect(await getOutcomeAfter(api.uploadFile('/upload', UPLOAD_OPTIONS), 60_000)).toBe(
      'timeout',
    );
  });

  it('does not time out while it makes progress', async () => {
    const { api, phone } = createClient(stallRequest);
    const uploadFile = jest.spyOn(phone.network, 'uploadFile');
    const upload = api.uploadFile('/upload', UPLOAD_OPTIONS);

    setInterval(() => uploadFile.mock.lastCall[0].onProgress(1, 8), 59_000);

    expect(await getOutcomeAfter(upload, 600_000)).toBe('pending');
  });

  it('fails as cancelled when its caller aborts', async () => {
    const { api } = createClient(stallRequest);
    const controller = new AbortController();
    const upload = api.uploadFile('/upload', {
      ...UPLOAD_OPTIONS,
      cancelSignal: controller.signal,
    });

    controller.abort();

    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('downloadFile', () => {
  const options = { destinationUri: 'file:///cache/layer.geojson' };

  it.each([
    ['the API', refuseToken, 1],
    ['a proxy', async () => new Response('Log in', { status: 401 }), 0],
  ])(
    'on a 401 from %s confirms the refusal before it reports one',
    async (_source, respond, expectedCount) => {
      const { api, onTokenRefused } = createClient(respond);

      await Promise.allSettled([api.downloadFile('/layer', options)]);

      expect(onTokenRefused).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('maps status 404 to not_found', async () => {
    const { api } = createClient(async () => new Response('', { status: 404 }));

    await expect(api.downloadFile('/layer', options)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('maps a full disk to storage_full', async () => {
    const { api, phone } = createClient(async () => new Response('content'));
    phone.fileSystem.availableBytes = 0;

    await expect(api.downloadFile('/layer', options)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});
