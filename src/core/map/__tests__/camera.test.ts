import { createViewport, fitCamera, getCameraAtBounds, getMetresPerPoint } from '../camera';
import { getScaleBar } from '../scaleBar';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, bottom: 0, horizontal: 0 };

it('recovers a camera from the bounds of its viewport', () => {
  const { bounds } = createViewport({ center: { lat: -35.7, lon: 150.2 }, zoom: 6.5 }, SIZE);

  expect(getCameraAtBounds(bounds, SIZE.width)).toEqual({
    center: { lat: expect.closeTo(-35.7, 8), lon: expect.closeTo(150.2, 8) },
    zoom: expect.closeTo(6.5, 8),
  });
});

it('has the ground resolution of Web Mercator', () => {
  expect(getMetresPerPoint({ center: { lat: 60, lon: 0 }, zoom: 16 })).toBeCloseTo(1.19, 2);
});

describe('fitCamera', () => {
  it('fits a tall box into the part of the map above the bottom padding', () => {
    const camera = fitCamera([150, -36, 150.01, -35], SIZE, { ...NO_PADDING, bottom: 400 });

    const [, , , north] = createViewport(camera, SIZE).bounds;
    expect([camera.center.lat, north]).toEqual([expect.closeTo(-36, 6), expect.closeTo(-35, 6)]);
  });

  it('stops at maxZoom for a single position', () => {
    expect(fitCamera([150, -35, 150, -35], SIZE, NO_PADDING, 15).zoom).toBeCloseTo(15);
  });
});

it.each([
  [1, { width: 50, label: '50 m' }],
  [2.5, { width: 80, label: '200 m' }],
  [200, { width: 50, label: '10 km' }],
])('gives a round scale bar at %d metres per point', (metresPerPoint, expectedBar) => {
  expect(getScaleBar(metresPerPoint)).toEqual(expectedBar);
});
