import { type ReactElement, useState } from 'react';

import { IncompleteLayersNotice } from '../../../components/map/IncompleteLayersNotice';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { MapNotice } from '../../../components/map/MapNotice';
import { useLayerOverlays } from '../../../components/map/useLayerOverlays';
import { getBounds } from '../../../core/geometry/bounds';
import type { Coordinates } from '../../../core/geometry/coordinates';
import { useBaseMap } from '../../../hooks/useBaseMap';
import { useLayers } from '../../../hooks/useLayers';
import { useFeatureHighlight, useFeatureSelection } from '../hooks/useFeatureSelection';
import { useLayerDisplay } from '../hooks/useLayerDisplay';
import { useMapFraming } from '../hooks/useMapFraming';
import { useMapLocation } from '../hooks/useMapLocation';
import { useSurveyPins } from '../hooks/useSurveyPins';
import { useSurveySites } from '../hooks/useSurveySites';
import { FeatureSheet } from './FeatureSheet';
import { LayersSheet } from './LayersSheet';
import { MapControls } from './MapControls';
import { MapLegend } from './MapLegend';
import { OverlappingSurveysSheet } from './OverlappingSurveysSheet';

export function ProjectMap(): ReactElement {
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const layersQuery = useLayers();
  const { layers, changeDisplay } = useLayerDisplay(layersQuery.data ?? []);
  const { feature, selectFeature, clearFeature } = useFeatureSelection(layers);
  const framing = useMapFraming(isLayersSheetOpen || feature !== null);
  const { viewport } = framing.camera;
  const baseMap = useBaseMap();

  const sitesQuery = useSurveySites();
  const surveyPins = useSurveyPins(sitesQuery.data, framing);
  const { showsUserLocation, recenterMap } = useMapLocation(sitesQuery.data, framing);

  const { overlays, incompleteLayers } = useLayerOverlays(layers, viewport);
  const highlight = useFeatureHighlight(feature, viewport);
  const failedQuery = [sitesQuery, layersQuery].find((query) => query.isError);

  function handleMapPress(tap: Coordinates): void {
    const tappedFeature = viewport && selectFeature(tap, viewport.zoom);
    setIsLayersSheetOpen(false);
    // The sheet covers the lower half of the map.
    if (tappedFeature && tap.lat < viewport.center.lat) {
      framing.showBounds(getBounds([tap]), { maxZoom: viewport.zoom, hasSheet: true });
    }
  }

  function handleOpenLayers(): void {
    clearFeature();
    setIsLayersSheetOpen(true);
  }

  return (
    <>
      <MapCanvas
        camera={framing.camera}
        baseMap={baseMap}
        showsUserLocation={showsUserLocation}
        overlays={[...overlays, ...highlight]}
        pins={surveyPins.pins}
        onPress={handleMapPress}
        onPinPress={surveyPins.handlePinPress}
      >
        {viewport && <MapLegend camera={viewport} />}
        <MapControls onOpenLayers={handleOpenLayers} onRecenter={recenterMap}>
          <IncompleteLayersNotice layers={incompleteLayers} />
          {failedQuery && (
            <MapNotice
              tone="error"
              message="Some pins or layers didn’t load."
              action={{ label: 'Try again', onPress: () => void failedQuery.refetch() }}
            />
          )}
        </MapControls>
      </MapCanvas>
      {isLayersSheetOpen && (
        <LayersSheet
          layers={layers}
          incompleteLayers={incompleteLayers}
          maxHeight={framing.maxSheetHeight}
          onChangeDisplay={changeDisplay}
          onPan={framing.showBounds}
          onClose={() => setIsLayersSheetOpen(false)}
        />
      )}
      {feature && (
        <FeatureSheet
          feature={feature}
          sites={sitesQuery.data ?? []}
          maxHeight={framing.maxSheetHeight}
          onClose={clearFeature}
        />
      )}
      {surveyPins.overlappingSites.length > 0 && (
        <OverlappingSurveysSheet
          sites={surveyPins.overlappingSites}
          onSelect={surveyPins.openSurvey}
          onClose={surveyPins.clearOverlappingSites}
        />
      )}
    </>
  );
}
