import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, StateScreen } from '../../components/layout';
import { useActiveProject } from '../../hooks/useActiveProject';
import { useViewAdapters } from '../../hooks/useServices';
import { ProjectMap } from './components/ProjectMap';

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const { map } = useViewAdapters();
  const projectId = useActiveProject().id;

  if (!map.isAvailable()) {
    return (
      <StateScreen
        icon="map-outline"
        tone="neutral"
        title="This copy of Banksia has no map"
        message="It was built without a Google Maps key, so tell your coordinator. Surveys, GPS and photos still work."
        action={{
          label: 'Go to Surveys',
          onPress: () => navigation.navigate('Tabs', { screen: 'Surveys' }),
        }}
      />
    );
  }
  return (
    <Screen>
      {/* The key resets the camera and the sheets when the project changes. */}
      <ProjectMap key={projectId} />
    </Screen>
  );
}
