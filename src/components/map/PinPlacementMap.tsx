import { round } from 'es-toolkit/math/round';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBounds } from '../../core/geometry/bounds';
import type { Coordinates } from '../../core/geometry/coordinates';
import { useActiveProject } from '../../hooks/useActiveProject';
import { useBaseMap } from '../../hooks/useBaseMap';
import { useLayers } from '../../hooks/useLayers';
import { Icon } from '../ui';
import { LayerMap } from './LayerMap';
import { getPinColor } from './pinColor';
import { useMapCamera } from './useMapCamera';

const PIN_SIZE = 48;
/** The distance from the top of the icon to the tip of its pin. */
const PIN_TIP_OFFSET = 44;
const DECIMAL_COUNT = 6;

interface PinPlacementMapProps {
  /** The map starts on the project's extent when this is null. */
  initialLocation: Coordinates | null;
  /** Called with the position under the pin, each time the user moves the map. */
  onChange: (coordinates: Coordinates) => void;
}

/** A map that the user moves under a fixed pin to choose a position. */
export function PinPlacementMap({ initialLocation, onChange }: PinPlacementMapProps): ReactElement {
  const { extent } = useActiveProject();
  const baseMap = useBaseMap();
  const layers = useLayers().data;
  const camera = useMapCamera(initialLocation ? getBounds([initialLocation]) : extent);
  const center = camera.hasMoved ? camera.viewport?.center : undefined;
  const reportPosition = useEffectEvent(onChange);

  useEffect(() => {
    if (center) {
      reportPosition({
        lat: round(center.lat, DECIMAL_COUNT),
        lon: round(center.lon, DECIMAL_COUNT),
      });
    }
  }, [center]);

  return (
    <LayerMap camera={camera} baseMap={baseMap} layers={layers}>
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} hexColor={getPinColor('draft')} />
      </View>
    </LayerMap>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -PIN_TIP_OFFSET,
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
});
