import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IncompleteLayer } from '../../../components/map/useLayerOverlays';
import { AppText, Button, DividedList } from '../../../components/ui';
import type { BoundingBox } from '../../../core/geometry/coordinates';
import type { LocalLayer } from '../../../core/layers/localLayer';
import { LayerDownloadRow } from '../../layers/components/LayerDownloadRow';
import { NoLayersMessage } from '../../layers/components/NoLayersMessage';
import type { DisplayChangeHandler } from '../hooks/useLayerDisplay';
import { LayerControls } from './LayerControls';
import { MapSheet } from './MapSheet';

interface LayersSheetProps {
  layers: LocalLayer[];
  incompleteLayers: IncompleteLayer[];
  maxHeight: number;
  onChangeDisplay: DisplayChangeHandler;
  onPan: (bounds: BoundingBox) => void;
  onClose: () => void;
}

export function LayersSheet({
  layers,
  incompleteLayers,
  onChangeDisplay,
  onPan,
  ...sheetProps
}: LayersSheetProps): ReactElement {
  const navigation = useNavigation();
  const header = (
    <>
      <AppText role="heading" variant="section" style={styles.title}>
        Layers
      </AppText>
      <Button
        variant="text"
        icon="download"
        label="Downloads"
        onPress={() => navigation.navigate('LayerDownloads')}
      />
    </>
  );

  function renderLayer(layer: LocalLayer): ReactElement {
    const { id, copy } = layer;
    if (!copy) {
      return <LayerDownloadRow key={id} layer={layer} />;
    }
    return (
      <LayerControls
        key={id}
        layer={layer}
        incompleteReason={incompleteLayers.find((candidate) => candidate.id === id)?.reason}
        onChange={(change) => onChangeDisplay(id, change)}
        onPan={() => onPan(copy.bbox)}
      />
    );
  }

  return (
    <MapSheet {...sheetProps} header={header}>
      {layers.length > 0 ? (
        <DividedList>{layers.map(renderLayer)}</DividedList>
      ) : (
        <NoLayersMessage />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
