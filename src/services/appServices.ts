import { ApiClient } from '../api/client';
import type { DeviceAdapters } from '../platform/adapters';
import { createConnectivityStore } from '../stores/connectivityStore';
import { AccountService } from './account/accountService';
import { LocationService } from './locationService';
import type { DeviceContext } from './serviceContext';

/** The services that exist whether or not a user is signed in. */
export interface AppServices extends DeviceContext {
  anonymousApi: ApiClient;
  accountService: AccountService;
}

/** Creates the services once for the lifetime of the process. */
export function createAppServices(device: DeviceAdapters): AppServices {
  const connectivityStore = createConnectivityStore();
  device.connectivity.watchNetworkStatus((networkStatus) =>
    connectivityStore.setState({ networkStatus }),
  );
  const context = { device, connectivityStore, locationService: new LocationService(device) };
  const anonymousApi = new ApiClient(device);
  return { ...context, anonymousApi, accountService: new AccountService(context, anonymousApi) };
}
