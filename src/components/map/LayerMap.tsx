import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalLayer } from '../../core/layers/localLayer';
import { spacing } from '../../theme';
import { StatusChip } from '../ui';
import { IncompleteLayersNotice } from './IncompleteLayersNotice';
import { MapCanvas } from './MapCanvas';
import { useLayerOverlays } from './useLayerOverlays';

interface LayerMapProps extends ComponentProps<typeof MapCanvas> {
  layers?: LocalLayer[];
}

/** A map inside another screen that draws downloaded layers, and says when it omits features. */
export function LayerMap({
  layers = [],
  overlays: otherOverlays = [],
  children,
  ...canvasProps
}: LayerMapProps): ReactElement {
  const { overlays, incompleteLayers } = useLayerOverlays(layers, canvasProps.camera.viewport);
  const isStatic = canvasProps.staticHeight !== undefined;
  const hasOmissions = incompleteLayers.some(({ reason }) => reason !== 'loading');

  return (
    <MapCanvas {...canvasProps} overlays={[...overlays, ...otherOverlays]}>
      <View style={[styles.notices, isStatic && styles.chip]}>
        {!isStatic && <IncompleteLayersNotice layers={incompleteLayers} />}
        {isStatic && hasOmissions && <StatusChip tone="warning" label="Some features not drawn" />}
      </View>
      {children}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, padding: spacing.sm, pointerEvents: 'none' },
  chip: { alignItems: 'flex-start' },
});
