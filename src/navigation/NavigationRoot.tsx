import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Portal, useTheme } from 'react-native-paper';

import { ToastProvider } from '../components/layout/ToastProvider';

function createQueryClient(): QueryClient {
  // Nothing pauses offline: SQLite needs no network, and an API call fails into its offline state.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** The query cache, navigation state and overlay hosts of one session. */
export function NavigationRoot({ initialState, children }: NavigationRootProps): ReactElement {
  const { dark, colors } = useTheme();
  const [queryClient] = useState(createQueryClient);
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} initialState={initialState}>
        <ToastProvider>
          <Portal.Host>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </Portal.Host>
        </ToastProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
