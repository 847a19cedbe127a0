// A Leaflet map with the props of the phone's map. It uses no tile service.
import 'leaflet/dist/leaflet.css';

import { sortBy } from 'es-toolkit/array/sortBy';
import * as leaflet from 'leaflet';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';

import { MAX_ZOOM } from '../../../src/core/map/camera';
import type { BaseMap, MapAdapter, MapViewProps } from '../../../src/platform/map';
import { location } from './location';
import { createLocationLayers, createPinLayer, createShapeLayer, GridLines } from './mapLayers';

const GROUND_COLORS: Record<BaseMap, { light: string; dark: string }> = {
  standard: { light: '#e9eee2', dark: '#1f2b2c' },
  satellite: { light: '#4b5a45', dark: '#2f3b2c' },
  none: { light: '#f5f6fa', dark: '#141d26' },
};

/** Returns the function that removes `layers` again. */
function addLayers(leafletMap: leaflet.Map, layers: leaflet.Layer[]): () => void {
  const group = leaflet.layerGroup(layers).addTo(leafletMap);
  return () => void group.remove();
}

function showUserLocation(leafletMap: leaflet.Map): () => void {
  let removeLayers: (() => void) | undefined;
  const watch = location.watchPosition(
    (fix) => {
      removeLayers?.();
      removeLayers = addLayers(leafletMap, createLocationLayers(fix));
    },
    () => removeLayers?.(),
  );
  return () => {
    removeLayers?.();
    void watch.then((stopWatching) => stopWatching());
  };
}

function MapContent({
  leafletMap,
  ref,
  ...props
}: MapViewProps & { leafletMap: leaflet.Map }): null {
  const { overlays, pins, showsUserLocation } = props;
  const handlePinPress = useEffectEvent((pinId: string) => props.onPinPress?.(pinId));
  const handleClick = useEffectEvent(({ latlng }: leaflet.LeafletMouseEvent) =>
    props.onPress?.({ lat: latlng.lat, lon: latlng.lng }),
  );
  const handleMoveEnd = useEffectEvent(() => {
    const box = leafletMap.getBounds();
    props.onBoundsChange([box.getWest(), box.getSouth(), box.getEast(), box.getNorth()]);
  });

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      void leafletMap.flyTo([center.lat, center.lon], zoom, { duration: 0.3 }),
  }));

  useEffect(() => {
    const handlers: leaflet.LeafletEventHandlerFnMap = {
      click: (event) => handleClick(event),
      moveend: () => handleMoveEnd(),
    };
    const resizeObserver = new ResizeObserver(() => leafletMap.invalidateSize());
    resizeObserver.observe(leafletMap.getContainer());
    leafletMap.on(handlers);
    return () => {
      resizeObserver.disconnect();
      leafletMap.off(handlers);
    };
  }, [leafletMap]);

  useEffect(() => {
    const layers = sortBy(overlays, [({ style }) => style.zIndex]).flatMap(({ shapes, style }) =>
      shapes.map((shape) => createShapeLayer(shape, style)),
    );
    return addLayers(leafletMap, layers);
  }, [leafletMap, overlays]);

  useEffect(() => {
    const layers = pins.map((pin) => createPinLayer(pin).on('click', () => handlePinPress(pin.id)));
    return addLayers(leafletMap, layers);
  }, [leafletMap, pins]);

  useEffect(
    () => (showsUserLocation ? showUserLocation(leafletMap) : undefined),
    [leafletMap, showsUserLocation],
  );

  return null;
}

function MapView(props: MapViewProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [{ center, zoom }] = useState(props.initialCamera);
  const [leafletMap, setLeafletMap] = useState<leaflet.Map | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = leaflet.map(container, {
        center: [center.lat, center.lon],
        zoom,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0,
        zoomAnimation: false,
        fadeAnimation: false,
        zoomControl: false,
        attributionControl: false,
      });
      new GridLines({ tileSize: 64 }).addTo(createdMap);
      setLeafletMap(createdMap);
      return () => void createdMap.off('moveend').remove();
    },
    [center, zoom],
  );

  const background = GROUND_COLORS[props.baseMap][colorScheme];
  return (
    <div ref={attachMap} style={{ position: 'absolute', inset: 0, zIndex: 0, background }}>
      {leafletMap && <MapContent {...props} leafletMap={leafletMap} />}
    </div>
  );
}

export const map: MapAdapter = {
  // The browser tests set this key to see a build without a Google Maps key.
  isAvailable: () => localStorage.getItem('hasMapsKey') !== 'false',
  MapView,
};
