import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ActionBar, Screen, ScreenBody, StackHeader } from '../../components/layout';
import { Button, StateMessage } from '../../components/ui';
import { ROLE_LABELS } from '../../core/formatting/text';
import { useUserServices } from '../../hooks/useServices';
import type { VerifiedInvite } from '../../services/account/inviteVerification';

export function JoinProjectScreen({ route }: StaticScreenProps<VerifiedInvite>): ReactElement {
  const invite = route.params;
  const navigation = useNavigation();
  const { projectService } = useUserServices();
  const joining = useMutation({ mutationFn: () => projectService.joinProject(invite.code) });

  function handleJoin(): void {
    // A user's first project replaces the whole navigator, which unmounts this callback.
    joining.mutate(undefined, {
      onSuccess: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
    });
  }

  return (
    <Screen>
      <StackHeader title="Join a project" />
      <ScreenBody>
        <StateMessage
          icon="check-decagram"
          tone="success"
          title={invite.projectName}
          message={`You’re joining as: ${ROLE_LABELS[invite.role]}. Work from any other project stays on this phone and keeps syncing.`}
        />
      </ScreenBody>
      <ActionBar
        error={joining.error}
        primary={<Button label="Join project" isLoading={joining.isPending} onPress={handleJoin} />}
      />
    </Screen>
  );
}
