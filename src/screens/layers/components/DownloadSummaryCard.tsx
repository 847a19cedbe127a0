import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapCard } from '../../../components/map/MapCard';
import { createExtentOverlay } from '../../../components/map/overlayStyle';
import { StaticMap } from '../../../components/map/StaticMap';
import { AppText, Button, Notice } from '../../../components/ui';
import { formatBytes, formatCount } from '../../../core/formatting/quantities';
import type { LocalLayer } from '../../../core/layers/localLayer';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useAppServices } from '../../../hooks/useServices';
import { usePalette } from '../../../theme';
import { usePendingDownloads } from '../hooks/usePendingDownloads';

const MAP_HEIGHT = 168;

interface DownloadSummaryCardProps {
  layers: LocalLayer[];
}

/** Its live map also initialises Google's SDK while online, without which an offline map is blank. */
export function DownloadSummaryCard({ layers }: DownloadSummaryCardProps): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { extent } = useActiveProject();
  const { fileSystem } = useAppServices().device;
  const { pendingLayers, pendingBytes, areAllStarted, downloadAll } = usePendingDownloads(layers);
  const availableBytes = useLocalQuery({
    queryKey: ['availableBytes'],
    topics: ['layers'],
    queryFn: () => fileSystem.getAvailableBytes(),
  }).data;

  const hasPendingLayers = pendingLayers.length > 0;
  const hasDrawnLayers = layers.some((layer) => layer.copy && layer.isVisible);
  const details = [
    hasPendingLayers ? `${formatBytes(pendingBytes)} to download` : 'Nothing to download',
    ...(typeof availableBytes === 'number' ? [`${formatBytes(availableBytes)} free`] : []),
  ];

  return (
    <MapCard
      map={
        <StaticMap
          bounds={extent}
          height={MAP_HEIGHT}
          layers={layers}
          overlays={hasDrawnLayers ? [] : [createExtentOverlay(extent, palette.primary)]}
        />
      }
    >
      <View>
        <AppText variant="label">
          {layers.length === 0
            ? 'Project area'
            : `${layers.length - pendingLayers.length} of ${formatCount(layers.length, 'layer')} ready offline`}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {details.join(' · ')}
        </AppText>
      </View>
      {hasPendingLayers && isOnline && (
        <Button
          icon="download"
          label={areAllStarted ? 'Downloading' : 'Download all'}
          isLoading={areAllStarted}
          onPress={downloadAll}
        />
      )}
      {hasPendingLayers && !isOnline && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          message="Downloads need a connection. Layers on this phone still work."
        />
      )}
    </MapCard>
  );
}
