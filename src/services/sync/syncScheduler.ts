import { logError } from '../../core/errors';
import type { NetworkStatus } from '../../platform/connectivity';
import type { ServiceContext } from '../serviceContext';
import type { SyncService } from './syncService';

const SYNC_INTERVAL_MS = 5 * 60_000;

/** Decides when sync runs while a user is signed in. */
export class SyncScheduler {
  private isStarted = false;
  private isInForeground = true;
  private lastRunStartMs = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly syncService: SyncService,
  ) {}

  /** Syncs now and on every trigger, until the returned function is called. */
  startTriggers(): () => void {
    const { device, connectivityStore } = this.context;
    const interval = setInterval(() => this.requestForegroundSync(), SYNC_INTERVAL_MS);
    const unsubscribers = [
      device.lifecycle.watchForeground((isInForeground) => {
        this.isInForeground = isInForeground;
        this.requestForegroundSync();
      }),
      connectivityStore.subscribe((current, previous) =>
        this.handleNetworkChange(current.networkStatus, previous.networkStatus),
      ),
      this.syncService.store.subscribe((current, previous) => {
        if (previous.phase === 'idle' && current.phase !== 'idle') {
          this.lastRunStartMs = device.clock.getCurrentTime().getTime();
        } else if (previous.phase !== 'idle' && current.phase === 'idle') {
          this.scheduleRetry().catch(logError);
        }
      }),
    ];
    this.isStarted = true;
    this.isInForeground = true;
    this.requestSync();

    return () => {
      this.isStarted = false;
      clearInterval(interval);
      clearTimeout(this.retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  requestSync(): void {
    if (this.isStarted) {
      void this.syncService.runSync();
    }
  }

  private requestForegroundSync(): void {
    if (this.isInForeground) {
      this.requestSync();
    }
  }

  private handleNetworkChange(status: NetworkStatus, previousStatus: NetworkStatus): void {
    const hasRegainedLink = previousStatus === 'disconnected' && status !== 'disconnected';
    const hasRegainedApi = previousStatus === 'unreachable' && status === 'online';
    if (hasRegainedLink || hasRegainedApi) {
      void this.syncService.runSyncWithoutBackoff();
    }
  }

  private async scheduleRetry(): Promise<void> {
    // An item that was already due in the last run was deferred, and waits for another trigger.
    const attemptTimesMs = (await this.syncService.listPendingItems())
      .map((item) => Date.parse(item.nextAttemptAt))
      .filter((attemptTimeMs) => attemptTimeMs > this.lastRunStartMs);
    clearTimeout(this.retryTimer);
    if (this.isStarted && attemptTimesMs.length > 0) {
      const nowMs = this.context.device.clock.getCurrentTime().getTime();
      const delayMs = Math.min(Math.min(...attemptTimesMs) - nowMs, SYNC_INTERVAL_MS);
      this.retryTimer = setTimeout(() => this.requestSync(), Math.max(delayMs, 0));
    }
  }
}
