import { fireEventAsync, renderAsync } from '@testing-library/react-native';

import { getNativeMap } from '../../../../test/pages/mapPage';
import { map } from '../map';

const COORDINATE = { latitude: -35.712, longitude: 150.1773 };
const POSITION = { lat: -35.712, lon: 150.1773 };

async function renderMap() {
  const onPress = jest.fn();
  await renderAsync(
    <map.MapView
      ref={null}
      initialCamera={{ center: POSITION, zoom: 15 }}
      baseMap="standard"
      isInteractive
      showsUserLocation={false}
      overlays={[]}
      pins={[]}
      onBoundsChange={jest.fn()}
      onPress={onPress}
    />,
  );
  return { onPress };
}

it.each(['press', 'poiClick'])('reports the position of a %s event', async (eventName) => {
  const { onPress } = await renderMap();

  await fireEventAsync(getNativeMap(), eventName, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith(POSITION);
});

it('ignores a press event that bubbled from a marker', async () => {
  const { onPress } = await renderMap();

  await fireEventAsync.press(getNativeMap(), {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});
