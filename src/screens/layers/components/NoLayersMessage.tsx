import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StateMessage } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';

export function NoLayersMessage(): ReactElement {
  const navigation = useNavigation();
  const { syncScheduler } = useUserServices();
  const adminAdvice = {
    message: 'Add a fire extent, parcels or roads for your team.',
    action: { label: 'Add a layer', onPress: () => navigation.navigate('AdminLayers') },
  };
  const surveyorAdvice = {
    message: 'They appear here once your coordinator adds them.',
    action: { label: 'Check again', onPress: () => syncScheduler.requestSync() },
  };
  return (
    <StateMessage
      isEmbedded
      icon="layers-outline"
      title="No map layers yet"
      {...(useIsAdmin() ? adminAdvice : surveyorAdvice)}
    />
  );
}
