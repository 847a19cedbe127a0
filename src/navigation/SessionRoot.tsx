import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices, UserServicesContext } from '../hooks/useServices';
import { DatabaseErrorScreen } from '../screens/recovery/DatabaseErrorScreen';
import { NavigationRoot } from './NavigationRoot';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutStack } from './SignedOutStack';

const EXPIRED_SESSION_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

/** Chooses the tree for the session's state. No view state or cache passes between sessions. */
export function SessionRoot(): ReactElement | null {
  const session = useStore(useAppServices().accountService.store, (state) => state.session);

  useEffect(() => {
    if (session.status !== 'loading') {
      hideSplashScreen();
    }
  }, [session.status]);

  switch (session.status) {
    case 'loading':
      return null;
    case 'failed':
      return <DatabaseErrorScreen error={session.error} />;
    case 'signed_out':
      return (
        <NavigationRoot initialState={session.lastEmail ? EXPIRED_SESSION_STATE : undefined}>
          <SignedOutStack />
        </NavigationRoot>
      );
    case 'signed_in':
      return (
        <UserServicesContext value={session.services}>
          <SignedInRoot />
        </UserServicesContext>
      );
  }
}
