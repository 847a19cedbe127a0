import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { StateScreen } from '../../components/layout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  // An error in the first screen's render prevents SessionRoot from hiding the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <StateScreen
      icon="alert-circle-outline"
      tone="error"
      title="Something went wrong"
      message="Your surveys and photos are safe on this phone. If it happens again, tell your coordinator."
      action={{ label: 'Back to Banksia', onPress: resetErrorBoundary }}
    />
  );
}
