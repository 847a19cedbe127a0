import type { ReactElement } from 'react';

import type { GeometryKind, Layer } from '../../api/types';
import { type IconName, IconTile } from '../ui';

const GEOMETRY_ICONS: Record<GeometryKind, IconName> = {
  polygon: 'vector-polygon',
  line: 'vector-polyline',
  point: 'dots-hexagon',
  mixed: 'shape-outline',
};

interface LayerTileProps {
  layer: Layer;
}

/** The leading visual of a layer's row, in the colour that it has on the map. */
export function LayerTile({ layer }: LayerTileProps): ReactElement {
  return <IconTile icon={GEOMETRY_ICONS[layer.geometryKind]} hexColor={layer.style.color} />;
}
