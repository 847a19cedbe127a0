import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ConfirmDialog, IconButton } from '../../../components/ui';
import { type LocalLayer, needsDownload } from '../../../core/layers/localLayer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { spacing } from '../../../theme';

interface LayerDownloadActionProps {
  layer: LocalLayer;
  isDownloading: boolean;
}

/** Cancel, Download, Update or Remove, whichever applies. */
export function LayerDownloadAction({
  layer,
  isDownloading,
}: LayerDownloadActionProps): ReactElement {
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { downloader } = useUserServices().layerService;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function handleRemove(): void {
    setIsConfirmingRemoval(false);
    downloader.removeCopy(layer.id).catch(showError);
  }

  if (isDownloading) {
    return (
      <IconButton
        icon="close"
        color="secondaryText"
        accessibilityLabel={`Cancel download of ${layer.name}`}
        onPress={() => downloader.cancelDownload(layer.id)}
        style={styles.iconButton}
      />
    );
  }
  const downloadLabel = layer.copy ? 'Update' : 'Download';
  return (
    <>
      {needsDownload(layer) && (
        <Button
          variant="text"
          label={downloadLabel}
          accessibilityLabel={`${downloadLabel} ${layer.name}`}
          isDisabled={!isOnline}
          onPress={() => void downloader.downloadLayer(layer)}
        />
      )}
      {layer.copy && (
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          accessibilityLabel={`Remove ${layer.name}`}
          onPress={() => setIsConfirmingRemoval(true)}
          style={styles.iconButton}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`Remove ${layer.name}?`}
          message="It will be taken off this phone only. You’ll need a connection to download it again."
          confirmLabel="Remove"
          isDestructive
          onConfirm={handleRemove}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  iconButton: { marginHorizontal: -spacing.md },
});
