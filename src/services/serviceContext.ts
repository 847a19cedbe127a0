import type { ApiClient } from '../api/client';
import type { User } from '../api/types';
import type { Database } from '../database/database';
import type { DeviceAdapters } from '../platform/adapters';
import type { ConnectivityStore } from '../stores/connectivityStore';
import type { ChangeNotifier } from './changeNotifier';
import type { LocationService } from './locationService';

/** The dependencies that do not belong to one user. */
export interface DeviceContext {
  device: DeviceAdapters;
  connectivityStore: ConnectivityStore;
  locationService: LocationService;
}

/** The dependencies of one user's services. */
export interface ServiceContext extends DeviceContext {
  user: User;
  /** The prefix of this user's paths, in both the documents and cache directories. */
  userDirectory: string;
  api: ApiClient;
  database: Database;
  changes: ChangeNotifier;
}

export function getCurrentTimestamp({ device }: DeviceContext): string {
  return device.clock.getCurrentTime().toISOString();
}
