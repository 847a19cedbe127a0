import type { LocationFix } from '../../src/core/geometry/coordinates';
import type { Clock } from '../../src/platform/adapters';
import type { LocationPermission, LocationProvider } from '../../src/platform/location';

type Position = Omit<LocationFix, 'timestampMs'> & Partial<LocationFix>;

export const SITE_LOCATION = { lat: -35.712, lon: 150.1773, accuracyM: 4 };

export class FakeLocation implements LocationProvider {
  permission: LocationPermission = 'precise';
  /** The user's answer to the permission prompt. Null leaves `permission` unchanged. */
  promptAnswer: LocationPermission | null = null;
  areServicesEnabled = true;
  /** Reported when a watch starts. Null means no GPS signal. */
  position: Position | null = SITE_LOCATION;

  readonly watchers = new Set<(fix: LocationFix) => void>();

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    this.permission = this.promptAnswer ?? this.permission;
    return this.permission;
  }

  async hasServicesEnabled(): Promise<boolean> {
    return this.areServicesEnabled;
  }

  async watchPosition(onFix: (fix: LocationFix) => void): Promise<() => void> {
    this.watchers.add(onFix);
    if (this.position) {
      this.reportPosition(this.position);
    }
    return () => this.watchers.delete(onFix);
  }

  reportPosition(position: Position): void {
    this.position = position;
    const timestampMs = this.clock.getCurrentTime().getTime();
    this.watchers.forEach((onFix) => onFix({ timestampMs, ...position }));
  }
}
