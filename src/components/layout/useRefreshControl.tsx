import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useErrorToast } from '../../hooks/useToast';
import { usePalette } from '../../theme';

/** Returns a `refreshControl` that spins from the pull until `refreshContent` settles. */
export function useRefreshControl(
  refreshContent: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const refresh = useMutation({ mutationFn: () => refreshContent(), onError: useErrorToast() });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
