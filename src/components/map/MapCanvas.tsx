import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useViewAdapters } from '../../hooks/useServices';
import type { MapViewProps } from '../../platform/map';
import { createStyles, spacing } from '../../theme';
import { AppText, Icon } from '../ui';
import type { MapCamera } from './useMapCamera';

type ContentProps = Omit<
  MapViewProps,
  'ref' | 'initialCamera' | 'isInteractive' | 'onBoundsChange'
>;

interface MapCanvasProps extends Partial<ContentProps> {
  camera: MapCamera;
  /** Makes a static map of this height. Without it, the map is interactive and fills its parent. */
  staticHeight?: number;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** The base of every map in the app. */
export function MapCanvas({
  camera: { viewport, mapRef, handleLayout, handleBoundsChange },
  staticHeight,
  baseMap = 'standard',
  showsUserLocation = false,
  overlays = [],
  pins = [],
  children,
  ...handlers
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const { map } = useViewAdapters();
  // Android restores a reattached map's polygons with their first colours, so it is remounted.
  const isFocused = useIsFocused();
  const isInteractive = staticHeight === undefined;
  const sizeStyle = isInteractive ? styles.filling : [styles.static, { height: staticHeight }];

  if (!map.isAvailable()) {
    return (
      <View style={[styles.canvas, styles.unavailable, sizeStyle]}>
        <Icon name="map-outline" size={28} color="secondaryText" />
        <AppText variant="detail" color="secondaryText" style={styles.message}>
          This copy of Banksia has no map.
        </AppText>
      </View>
    );
  }
  return (
    <View testID="map-canvas" style={[styles.canvas, sizeStyle]} onLayout={handleLayout}>
      {isFocused && viewport && (
        <map.MapView
          {...handlers}
          ref={mapRef}
          initialCamera={viewport}
          baseMap={baseMap}
          isInteractive={isInteractive}
          showsUserLocation={showsUserLocation}
          overlays={overlays}
          pins={pins}
          onBoundsChange={handleBoundsChange}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  canvas: { overflow: 'hidden', backgroundColor: palette.mutedSurface },
  filling: { flex: 1 },
  static: { pointerEvents: 'none' },
  unavailable: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  message: { paddingHorizontal: spacing.lg, textAlign: 'center' },
}));
