import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { QueryContent, StateMessage } from '../../../components/ui';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';
import { LayerEditor } from './components/LayerEditor';

export function LayerEditorScreen({ route }: StaticScreenProps<{ layerId: string }>): ReactElement {
  const navigation = useNavigation();
  const { layerService } = useUserServices();
  const { layerId } = route.params;
  const query = useLocalQuery({
    queryKey: ['localLayer', layerId],
    topics: ['layers'],
    queryFn: () => layerService.findLayer(layerId),
  });

  if (query.data) {
    return <LayerEditor layer={query.data} />;
  }
  return (
    <Screen>
      <StackHeader title="Edit layer" />
      <ScreenBody>
        <QueryContent query={query}>
          {() => (
            <StateMessage
              icon="layers-off-outline"
              tone="neutral"
              title="This layer has been deleted"
              action={{ label: 'Back to layers', onPress: () => navigation.goBack() }}
            />
          )}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
