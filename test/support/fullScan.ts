import isInPolygon from 'point-in-polygon-hao';

import { type Coordinates, getDistanceM } from '../../src/core/geometry/coordinates';
import { type LayerFeature, listParts } from '../factories/layers';

/** The distance to a layer without an index: the reference for the tests and the benchmark. */
export function scanDistanceM(features: LayerFeature[], origin: Coordinates): number {
  let minDistanceM = Infinity;
  for (const feature of features) {
    const isPolygon = feature.geometry.type.endsWith('Polygon');
    for (const paths of listParts(feature)) {
      if (isPolygon && isInPolygon([origin.lon, origin.lat], paths)) {
        minDistanceM = 0;
      }
      for (const path of paths) {
        for (const position of path) {
          const vertex = { lon: position[0] ?? 0, lat: position[1] ?? 0 };
          minDistanceM = Math.min(minDistanceM, getDistanceM(origin, vertex));
        }
      }
    }
  }
  return minDistanceM;
}
