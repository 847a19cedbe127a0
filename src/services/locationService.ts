import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit/function/once';

import type { Location } from '../api/types';
import { AppError, type AppErrorCode, logError } from '../core/errors';
import type { LocationFix } from '../core/geometry/coordinates';
import type { DeviceAdapters } from '../platform/adapters';
import { createLocationStore, type LocationState } from '../stores/locationStore';

const MAX_FIRST_FIX_AGE_MS = 5000;
const FIX_LIFETIME_MS = 30_000;
const DEFAULT_FIX_TIMEOUT_MS = 30_000;
const SERVICES_POLL_INTERVAL_MS = 3000;

const ERROR_CODES_BY_STATUS: Partial<Record<LocationState['status'], AppErrorCode>> = {
  permission_denied: 'location_permission_denied',
  services_off: 'location_services_off',
};

/** Shares one GPS watch, which runs only while it has a consumer. */
export class LocationService {
  readonly store = createLocationStore();

  private readonly mutex = new Mutex();
  private consumerCount = 0;
  private removeWatch: (() => void) | undefined;
  private statusTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly device: DeviceAdapters) {
    device.lifecycle.watchForeground((isInForeground) => {
      if (isInForeground && this.consumerCount > 0) {
        // The user may have changed the permission or the location switch in the system settings.
        this.scheduleRestart();
      } else if (this.store.getState().status === 'tracking') {
        // Timers stop in the background, so the fix would still look current at the next site.
        this.reportSearching();
      }
    });
  }

  /** Keeps `store` current until the returned function is called. Asks for permission once. */
  watchLocation(): () => void {
    this.consumerCount += 1;
    if (this.consumerCount === 1 || this.store.getState().status in ERROR_CODES_BY_STATUS) {
      this.scheduleRestart();
    }
    return once(() => {
      this.consumerCount -= 1;
      if (this.consumerCount === 0) {
        this.scheduleRestart();
      }
    });
  }

  /** Asks again after a denial. It has no effect when the permission is `blocked`. */
  async requestPermission(): Promise<void> {
    await this.device.location.requestPermission();
    this.scheduleRestart();
  }

  /** Returns the first fix that arrives after this call. */
  async getFreshFix(timeoutMs = DEFAULT_FIX_TIMEOUT_MS): Promise<Location> {
    const stopWatching = this.watchLocation();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: (() => void) | undefined;
    try {
      return await new Promise((resolve, reject) => {
        timer = setTimeout(() => {
          reject(new AppError('location_timeout', `no fix within timeoutMs=${timeoutMs}`));
        }, timeoutMs);
        unsubscribe = this.store.subscribe(({ status, fix }) => {
          const errorCode = ERROR_CODES_BY_STATUS[status];
          if (errorCode) {
            reject(new AppError(errorCode, `location status=${status}`));
          } else if (fix) {
            resolve(fix);
          }
        });
      });
    } finally {
      clearTimeout(timer);
      unsubscribe?.();
      stopWatching();
    }
  }

  private scheduleRestart(): void {
    this.mutex
      .runExclusive(() => this.restartWatch())
      .catch((error: unknown) => {
        logError(error);
        this.reportServicesOff();
      });
  }

  private async restartWatch(): Promise<void> {
    const { location } = this.device;
    this.removeWatch?.();
    this.removeWatch = undefined;
    clearTimeout(this.statusTimer);
    if (this.consumerCount === 0) {
      this.store.setState({ status: 'idle', fix: null });
      return;
    }

    let permission = await location.getPermission();
    if (permission === 'undetermined') {
      permission = await location.requestPermission();
    }
    // iOS also reports a denied permission while location services are off.
    if (!(await location.hasServicesEnabled())) {
      this.reportServicesOff();
    } else if (permission === 'precise' || permission === 'approximate') {
      this.store.setState({ status: 'searching', permission, fix: null });
      this.resetFixTimer();
      this.removeWatch = await location.watchPosition(this.createFixHandler(), () =>
        this.handleWatchError(),
      );
    } else {
      this.store.setState({ status: 'permission_denied', permission, fix: null });
    }
  }

  /**
   * A watch can begin with a cached fix from the previous site. Only that fix is compared with the
   * clock, because fixes can carry satellite time while the phone's clock is wrong.
   */
  private createFixHandler(): (fix: LocationFix) => void {
    let firstTimestampMs: number | undefined;
    return ({ timestampMs, ...fix }) => {
      firstTimestampMs ??= timestampMs;
      const ageMs = Math.abs(this.device.clock.getCurrentTime().getTime() - timestampMs);
      if (timestampMs === firstTimestampMs && ageMs > MAX_FIRST_FIX_AGE_MS) {
        return;
      }
      this.resetFixTimer();
      this.store.setState({ status: 'tracking', fix });
    };
  }

  private resetFixTimer(): void {
    this.setStatusTimer(FIX_LIFETIME_MS, () => void this.handleFixExpiry().catch(logError));
  }

  /** When location is turned off during a watch, Android stops its fixes without an error. */
  private async handleFixExpiry(): Promise<void> {
    this.reportSearching();
    this.resetFixTimer();
    if (!(await this.device.location.hasServicesEnabled())) {
      this.scheduleRestart();
    }
  }

  private handleWatchError(): void {
    this.setStatusTimer(SERVICES_POLL_INTERVAL_MS, () => this.scheduleRestart());
    this.reportSearching();
  }

  private reportSearching(): void {
    this.store.setState({ status: 'searching', fix: null });
  }

  private reportServicesOff(): void {
    // Android's quick settings turn location on without the app leaving the foreground.
    this.setStatusTimer(SERVICES_POLL_INTERVAL_MS, () => this.scheduleRestart());
    this.store.setState({ status: 'services_off', fix: null });
  }

  private setStatusTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.statusTimer);
    this.statusTimer = setTimeout(callback, delayMs);
  }
}
