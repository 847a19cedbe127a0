import { Linking } from 'react-native';

import { logError } from '../core/errors';

/** Opens this app's page in the system settings, where a blocked permission can be granted. */
export const OPEN_SETTINGS_ACTION = {
  label: 'Open Settings',
  onPress(): void {
    Linking.openSettings().catch(logError);
  },
};
