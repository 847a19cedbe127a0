import { SITE_LOCATION } from '../../../test/fakeAdapters/fakeLocation';
import { FakePhone } from '../../../test/fakeAdapters/fakePhone';
import { LocationService } from '../locationService';

const NEXT_LOCATION = { lat: -35.72, lon: 150.18, accuracyM: 5 };
const DAY_MS = 86_400_000;

function createService(locationState = {}) {
  const phone = new FakePhone(jest.fn());
  Object.assign(phone.location, locationState);
  return { phone, service: new LocationService(phone.startProcess()) };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startWatching(locationState?) {
  const { phone, service } = createService(locationState);
  const stopWatching = service.watchLocation();
  await flushPromises();
  return { phone, service, stopWatching };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('watchLocation', () => {
  it('shares one watch between consumers', async () => {
    const { phone, service } = await startWatching();

    service.watchLocation();
    await flushPromises();

    expect(phone.location.watchers.size).toBe(1);
  });

  it('stops the receiver and its timers after the last consumer', async () => {
    const { phone, stopWatching } = await startWatching();

    stopWatching();
    await flushPromises();

    expect(phone.location.watchers.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps running for one consumer when another stops twice', async () => {
    const { phone, service, stopWatching } = await startWatching();
    service.watchLocation();

    stopWatching();
    stopWatching();
    await flushPromises();

    expect(phone.location.watchers.size).toBe(1);
  });

  it('requests an undetermined permission', async () => {
    const { service } = await startWatching({
      permission: 'undetermined',
      promptAnswer: 'precise',
    });

    expect(service.store.getState().fix).toEqual(SITE_LOCATION);
  });

  it('does not request a denied permission again', async () => {
    const { service } = await startWatching({ permission: 'denied', promptAnswer: 'precise' });

    expect(service.store.getState().status).toBe('permission_denied');
  });

  it('starts when the user returns from granting the permission in Settings', async () => {
    const { phone, service } = await startWatching({ permission: 'blocked' });

    phone.location.permission = 'precise';
    phone.lifecycle.setForeground(true);
    await flushPromises();

    expect(service.store.getState().status).toBe('tracking');
  });

  it('ignores a cached first fix', async () => {
    const { service } = await startWatching({
      position: { ...SITE_LOCATION, timestampMs: Date.now() - 60_000 },
    });

    expect(service.store.getState()).toMatchObject({ status: 'searching', fix: null });
  });

  it('accepts later fixes when the clock is a day wrong', async () => {
    const timestampMs = Date.now() - DAY_MS;
    const { phone, service } = await startWatching({ position: { ...SITE_LOCATION, timestampMs } });

    phone.location.reportPosition({ ...NEXT_LOCATION, timestampMs: timestampMs + 1000 });

    expect(service.store.getState().fix).toEqual(NEXT_LOCATION);
  });

  it('discards a fix after 30 seconds without another', async () => {
    const { service } = await startWatching();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(service.store.getState()).toMatchObject({ status: 'searching', fix: null });
  });

  it('discards the fix when the app enters the background', async () => {
    const { phone, service } = await startWatching();

    phone.lifecycle.setForeground(false);

    expect(service.store.getState().fix).toBeNull();
  });

  it('detects that location was turned off during a watch', async () => {
    const { phone, service } = await startWatching();

    phone.location.areServicesEnabled = false;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(service.store.getState().status).toBe('services_off');
  });

  it('resumes when location is turned on', async () => {
    const { phone, service } = await startWatching({ areServicesEnabled: false });

    phone.location.areServicesEnabled = true;
    await jest.advanceTimersByTimeAsync(3000);

    expect(service.store.getState().status).toBe('tracking');
  });
});

describe('getFreshFix', () => {
  it('returns the next fix instead of the current one', async () => {
    const { phone, service } = await startWatching();

    const freshFix = service.getFreshFix();
    phone.location.reportPosition(NEXT_LOCATION);

    expect(await freshFix).toEqual(NEXT_LOCATION);
  });

  it.each([
    [{ permission: 'blocked' }, 'location_permission_denied'],
    [{ areServicesEnabled: false }, 'location_services_off'],
    [{ position: null }, 'location_timeout'],
  ])('in the state %j rejects with %s', async (locationState, code) => {
    const { service } = createService(locationState);

    const failure = service.getFreshFix().catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ code });
  });
});
