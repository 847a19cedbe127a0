import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenBody, TabHeader } from '../../components/layout';
import { Button, QueryContent, StateMessage } from '../../components/ui';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useAppServices, useUserServices } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';

export function NoProjectScreen(): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { accountService } = useAppServices();
  const { user, projectService } = useUserServices();
  const memberships = useServerQuery({
    queryKey: ['memberships'],
    queryFn: () => projectService.pullMemberships(),
  });

  function handleSignOut(): void {
    accountService.signOut().catch(showError);
  }

  return (
    <Screen>
      <TabHeader
        title="Banksia"
        subtitle={user.email}
        action={<Button variant="text" label="Sign out" onPress={handleSignOut} />}
      />
      <ScreenBody>
        <QueryContent query={memberships}>
          {() => (
            <StateMessage
              icon="account-group-outline"
              title="You’re not in a project"
              message="Ask your coordinator for an invite to start surveying."
              action={{
                label: 'Enter invite code',
                onPress: () => navigation.navigate('InviteCode'),
              }}
              secondaryAction={{ label: 'Scan QR', onPress: () => navigation.navigate('ScanQr') }}
            />
          )}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
