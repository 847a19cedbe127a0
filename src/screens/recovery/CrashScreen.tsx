import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { StateScreen } from '../../components/layout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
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
