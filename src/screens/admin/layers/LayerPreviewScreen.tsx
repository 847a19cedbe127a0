import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../../components/layout';
import { LayerMap } from '../../../components/map/LayerMap';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { type LocalLayer, PREVIEW_DISPLAY } from '../../../core/layers/localLayer';
import { useBaseMap } from '../../../hooks/useBaseMap';

export function LayerPreviewScreen({
  route,
}: StaticScreenProps<{ layer: LocalLayer }>): ReactElement {
  const { layer } = route.params;
  const camera = useMapCamera(layer.bbox);
  const baseMap = useBaseMap();
  return (
    <Screen>
      <StackHeader title={layer.name} subtitle="Preview" />
      <LayerMap camera={camera} baseMap={baseMap} layers={[{ ...layer, ...PREVIEW_DISPLAY }]} />
    </Screen>
  );
}
