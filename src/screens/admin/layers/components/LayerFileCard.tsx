import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapButton } from '../../../../components/map/MapButton';
import { MapCard } from '../../../../components/map/MapCard';
import { createExtentOverlay } from '../../../../components/map/overlayStyle';
import { StaticMap } from '../../../../components/map/StaticMap';
import { AppText, Notice } from '../../../../components/ui';
import { formatDayAndTime } from '../../../../core/formatting/dates';
import { formatBytes, formatCount } from '../../../../core/formatting/quantities';
import { doBoundsOverlap } from '../../../../core/geometry/bounds';
import {
  type LocalLayer,
  needsDownload,
  PREVIEW_DISPLAY,
} from '../../../../core/layers/localLayer';
import { useActiveProject } from '../../../../hooks/useActiveProject';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { spacing } from '../../../../theme';
import { LayerDownloadRow } from '../../../layers/components/LayerDownloadRow';

const MAP_HEIGHT = 200;

interface LayerFileCardProps {
  layer: LocalLayer;
  children: ReactNode;
}

/** A preview of the layer as surveyors will see it, and what the import found. */
export function LayerFileCard({ layer, children }: LayerFileCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { extent } = useActiveProject();
  const hasPreview = !needsDownload(layer);

  const map = (
    <>
      <StaticMap
        bounds={layer.bbox}
        height={MAP_HEIGHT}
        layers={hasPreview ? [{ ...layer, ...PREVIEW_DISPLAY }] : []}
        overlays={hasPreview ? [] : [createExtentOverlay(layer.bbox, layer.style.color)]}
      />
      {hasPreview && (
        <View style={styles.expandButton}>
          <MapButton
            icon="arrow-expand"
            accessibilityLabel="Open full preview"
            onPress={() => navigation.navigate('LayerPreview', { layer })}
          />
        </View>
      )}
    </>
  );

  return (
    <MapCard map={map}>
      <View>
        <AppText variant="label">
          {formatCount(layer.featureCount, 'feature')} · {formatBytes(layer.bytes)}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          Changed {formatDayAndTime(layer.updatedAt, now)}
        </AppText>
        {!hasPreview && <LayerDownloadRow layer={layer} title="Preview on this phone" />}
      </View>
      {layer.skippedFeatureCount > 0 && (
        <Notice
          tone="warning"
          message={`Skipped ${formatCount(layer.skippedFeatureCount, 'feature')} with no shape to draw.`}
        />
      )}
      {!doBoundsOverlap(layer.bbox, extent) && (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          message="This layer is outside the project area. Check that it’s the right file."
        />
      )}
      {children}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
