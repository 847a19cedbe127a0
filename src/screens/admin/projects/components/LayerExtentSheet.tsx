import type { ReactElement } from 'react';

import type { Layer } from '../../../../api/types';
import { LayerTile } from '../../../../components/map/LayerTile';
import { DividedList, ListRow, QueryContent, Sheet, StateMessage } from '../../../../components/ui';
import type { BoundingBox } from '../../../../core/geometry/coordinates';
import { describeExtentSize, getExtentAround } from '../../../../core/projects/extent';
import { useActiveProject } from '../../../../hooks/useActiveProject';
import { useLayers } from '../../../../hooks/useLayers';

interface LayerExtentSheetProps {
  onSelect: (extent: BoundingBox) => void;
  onClose: () => void;
}

export function LayerExtentSheet({ onSelect, onClose }: LayerExtentSheetProps): ReactElement {
  const project = useActiveProject();
  const layersQuery = useLayers();

  function renderLayers(layers: Layer[]): ReactElement {
    if (layers.length === 0) {
      return (
        <StateMessage
          icon="layers-outline"
          title="No layers yet"
          message="Frame the area on the map or type it for now. You can change it after uploading a layer."
        />
      );
    }
    return (
      <DividedList>
        {layers.map((layer) => (
          <ListRow
            key={layer.id}
            title={layer.name}
            detail={describeExtentSize(getExtentAround(layer.bbox))}
            leading={<LayerTile layer={layer} />}
            onPress={() => onSelect(getExtentAround(layer.bbox))}
          />
        ))}
      </DividedList>
    );
  }

  return (
    <Sheet title="Use a layer’s area" subtitle={`Layers in ${project.name}`} onClose={onClose}>
      <QueryContent query={layersQuery}>{renderLayers}</QueryContent>
    </Sheet>
  );
}
