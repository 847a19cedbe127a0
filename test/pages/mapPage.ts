import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { Icon } from '../../src/components/ui';
import type { Coordinates } from '../../src/core/geometry/coordinates';
import { MapLegend } from '../../src/screens/map/components/MapLegend';
import { openTab, pressButton, pressControl } from './controls';

export const MAP_SIZE = { width: 390, height: 760 };

/** Jest has no layout pass, and a map mounts only after it has a size. */
export async function layOutMap(): Promise<void> {
  await fireEventAsync(await screen.findByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });
}

export async function openMapTab(): Promise<void> {
  await openTab('Map');
  await layOutMap();
}

export function getNativeMap() {
  return screen.getByTestId('native-map');
}

export function getVisibleBounds() {
  const region = screen.UNSAFE_getByType(MapView).instance.getRegion();
  return {
    west: region.longitude - region.longitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}

/** Returns each entry's label and colour. The icons are decorative, so they have no role. */
export function listLegendEntries() {
  const icons = screen.UNSAFE_getByType(MapLegend).findAllByType(Icon);
  return icons.map((icon) => ({
    label: within(icon.parent).getByRole('text').props.children,
    color: icon.props.hexColor,
  }));
}

export async function dragMapTo({ lat, lon }: Coordinates, zoom = 17): Promise<void> {
  const { instance } = screen.UNSAFE_getByType(MapView);
  await act(async () =>
    instance.animateCamera({ center: { latitude: lat, longitude: lon }, zoom }),
  );
}

export async function pressMap({ lat, lon }: Coordinates): Promise<void> {
  await fireEventAsync.press(getNativeMap(), {
    nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
  });
}

export async function pressPin(label: string): Promise<void> {
  const pins = await screen.findAllByTestId('Marker');
  const { identifier } = pins.find((pin) => pin.props.accessibilityLabel === label).props;
  await fireEventAsync(getNativeMap(), 'markerPress', { nativeEvent: { id: identifier } });
}

export async function selectBaseMap(label: string): Promise<void> {
  await pressButton('Base map');
  await pressControl('radio', new RegExp(`^${label}`));
}

export async function waitForPreview() {
  await layOutMap();
  await screen.findAllByTestId('Polygon');
}
