import Constants from 'expo-constants';
import {
  Fragment,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  type Camera as NativeCamera,
  type LatLng,
  type MapPressEvent,
  type MapType,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { z } from 'zod/v3';

import type { BoundingBox } from '../../core/geometry/coordinates';
import { type Camera, MAX_ZOOM } from '../../core/map/camera';
import type { BaseMap, MapAdapter, MapViewProps } from '../map';
import { PinMarker, renderShape } from './mapChildren';

// `hybrid` is satellite imagery with road names.
const MAP_TYPES: Record<BaseMap, MapType> = {
  standard: 'standard',
  satellite: 'hybrid',
  none: 'none',
};

const mapsKeySchema = z.record(z.string(), z.boolean());

function toNativeCamera({ center, zoom }: Camera): NativeCamera {
  return { center: { latitude: center.lat, longitude: center.lon }, zoom, heading: 0, pitch: 0 };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): BoundingBox {
  // Android reports a negative span when the antimeridian is in view.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return [
    longitude - lonSpan / 2,
    latitude - latitudeDelta / 2,
    longitude + lonSpan / 2,
    latitude + latitudeDelta / 2,
  ];
}

function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const nativeMapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [targetCamera, setTargetCamera] = useState<Camera | null>(null);

  useImperativeHandle(ref, () => ({ moveCamera: setTargetCamera }), []);
  // Android ignores a camera command sent before the map is ready.
  useEffect(() => {
    if (isReady && targetCamera) {
      nativeMapRef.current?.animateCamera(toNativeCamera(targetCamera));
    }
  }, [isReady, targetCamera]);

  function handleRegionChange(region: Region): void {
    // A map that has no size yet reports an empty region.
    if (isReady && region.longitudeDelta !== 0) {
      props.onBoundsChange(toBounds(region));
    }
  }

  function reportPress({ latitude, longitude }: LatLng): void {
    props.onPress?.({ lat: latitude, lon: longitude });
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map on both platforms.
    if (nativeEvent.action !== 'marker-press') {
      reportPress(nativeEvent.coordinate);
    }
  }

  return (
    <NativeMapView
      ref={nativeMapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(props.initialCamera)}
      // iOS reports readiness when it starts to render tiles, and `none` has no tiles.
      mapType={isReady ? MAP_TYPES[props.baseMap] : 'standard'}
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- only for Apple Maps
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={props.isInteractive}
      zoomEnabled={props.isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={props.showsUserLocation}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      onMarkerPress={({ nativeEvent }) => props.onPinPress?.(nativeEvent.id)}
    >
      {props.overlays.map(({ id, shapes, style }) => (
        <Fragment key={id}>{shapes.map((shape) => renderShape(shape, style))}</Fragment>
      ))}
      {props.pins.map((pin) => (
        // An untracked marker keeps its first bitmap, so a new appearance needs a new marker.
        <PinMarker key={[pin.id, pin.color, pin.badgeText].join()} {...pin} />
      ))}
    </NativeMapView>
  );
}

export const map: MapAdapter = {
  isAvailable: () =>
    mapsKeySchema.safeParse(Constants.expoConfig?.extra?.hasMapsKey).data?.[Platform.OS] ?? false,
  MapView,
};
