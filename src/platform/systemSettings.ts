import { Linking } from 'react-native';

import { logError } from '../core/errors';

/** Opens this app's page in the system settings, where a blocked permission can be granted. */
export function openSystemSettings(): void {
  Linking.openSettings().catch(logError);
}
