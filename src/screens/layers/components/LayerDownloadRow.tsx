import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayerTile } from '../../../components/map/LayerTile';
import { AppText, FieldError, ListRow, ProgressBar } from '../../../components/ui';
import { getMessageForCode } from '../../../core/errorMessages';
import { formatBytes } from '../../../core/formatting/quantities';
import { type LocalLayer, needsDownload } from '../../../core/layers/localLayer';
import { type DownloadProgress, isInProgress } from '../../../stores/layerDownloadStore';
import { spacing } from '../../../theme';
import { useDownloadState } from '../hooks/useDownloadState';
import { LayerDownloadAction } from './LayerDownloadAction';

function describeProgress({ bytes }: LocalLayer, { phase, fraction }: DownloadProgress): string {
  switch (phase) {
    case 'queued':
      return `Waiting · ${formatBytes(bytes)}`;
    case 'downloading':
      return `${formatBytes(fraction * bytes)} of ${formatBytes(bytes)}`;
    case 'indexing':
      return `Preparing for the map · ${Math.round(fraction * 100)}%`;
  }
}

function describeCopy(layer: LocalLayer): ReactNode {
  if (!layer.copy) {
    return formatBytes(layer.bytes);
  }
  const isOutdated = needsDownload(layer);
  return (
    <>
      <AppText variant="detail" color={isOutdated ? 'warning' : 'success'}>
        {isOutdated ? 'Update available' : 'Ready offline'}
      </AppText>
      {isOutdated ? '\n' : ' · '}
      {formatBytes(layer.bytes)}
    </>
  );
}

interface LayerDownloadRowProps {
  layer: LocalLayer;
  title?: string;
}

/** One layer's download state and action. Only this row re-renders on progress. */
export function LayerDownloadRow({
  layer,
  title = layer.name,
}: LayerDownloadRowProps): ReactElement {
  const state = useDownloadState(layer.id);
  return (
    <>
      <ListRow
        title={title}
        detail={isInProgress(state) ? describeProgress(layer, state) : describeCopy(layer)}
        leading={<LayerTile layer={layer} />}
        trailing={<LayerDownloadAction layer={layer} isDownloading={isInProgress(state)} />}
      >
        {isInProgress(state) && (
          <View style={styles.progress}>
            <ProgressBar fraction={state.fraction} accessibilityLabel={`${layer.name} download`} />
          </View>
        )}
      </ListRow>
      {state && !isInProgress(state) && (
        <View style={styles.error}>
          <FieldError message={getMessageForCode(state.errorCode)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
  error: { paddingBottom: spacing.md },
});
