import { type ReactElement, useState } from 'react';

import { MapButton } from '../../../components/map/MapButton';
import { RadioRow, Sheet } from '../../../components/ui';
import { useBaseMap } from '../../../hooks/useBaseMap';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import type { BaseMap } from '../../../platform/map';

const BASE_MAP_OPTIONS: { value: BaseMap; label: string; detail: string }[] = [
  { value: 'standard', label: 'Standard', detail: 'Roads and place names. Needs signal.' },
  {
    value: 'satellite',
    label: 'Satellite',
    detail: 'Often from before the fire. Needs signal.',
  },
  {
    value: 'none',
    label: 'No base map',
    detail: 'Layers and pins. Best with no signal.',
  },
];

export function BaseMapButton(): ReactElement {
  const showError = useErrorToast();
  const baseMap = useBaseMap();
  const { mapService } = useUserServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(value: BaseMap): void {
    setIsSheetOpen(false);
    mapService.saveBaseMap(value).catch(showError);
  }

  return (
    <>
      <MapButton icon="earth" accessibilityLabel="Base map" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Base map" onClose={() => setIsSheetOpen(false)}>
          {BASE_MAP_OPTIONS.map(({ value, ...texts }) => (
            <RadioRow
              key={value}
              {...texts}
              isSelected={value === baseMap}
              onPress={() => handleSelect(value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
