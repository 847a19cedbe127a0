import { AppState } from 'react-native';

import type { AppLifecycle } from '../adapters';

export const lifecycle: AppLifecycle = {
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` while a system dialog covers the app.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
