import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Layer } from '../../../api/types';
import { ActionBar, Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { LayerTile } from '../../../components/map/LayerTile';
import {
  AppText,
  Button,
  ConfirmDialog,
  ListCard,
  ListRow,
  QueryContent,
  StateMessage,
} from '../../../components/ui';
import { formatBytes, formatCount } from '../../../core/formatting/quantities';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useUserServices } from '../../../hooks/useServices';
import { LayerUploadStatus } from './components/LayerUploadStatus';
import { useLayerUpload } from './hooks/useLayerUpload';

export function AdminLayersScreen(): ReactElement {
  const navigation = useNavigation();
  const project = useActiveProject();
  const { layerService } = useUserServices();
  const query = useServerQuery({
    queryKey: ['pulledLayers', project.id],
    async queryFn() {
      await layerService.pullLayers(project.id);
      return layerService.listLayers(project.id);
    },
  });
  const refreshControl = useRefreshControl(query.refetch);
  const upload = useLayerUpload({
    sendFile: (transfer, fileName) => layerService.createLayer(project.id, fileName, transfer),
    onSuccess(layer) {
      void layerService.downloader.downloadLayer(layer);
      openEditor(layer);
    },
  });
  const { isConfirming, cancelLeaving, leaveScreen } = useLeaveConfirmation(upload.isUploading);

  function openEditor(layer: Layer): void {
    navigation.navigate('LayerEditor', { layerId: layer.id });
  }

  function renderLayers(layers: Layer[]): ReactElement {
    if (layers.length === 0) {
      return (
        <StateMessage
          icon="layers-outline"
          title="No layers yet"
          message="Upload a GeoJSON file of up to 20 MB, such as the fire extent or property parcels. Surveyors can then use it with no signal."
        />
      );
    }
    return (
      <ListCard>
        {layers.map((layer) => (
          <ListRow
            key={layer.id}
            title={layer.name}
            detail={`${formatCount(layer.featureCount, 'feature')} · ${formatBytes(layer.bytes)}`}
            leading={<LayerTile layer={layer} />}
            onPress={() => openEditor(layer)}
          >
            <AppText
              variant="detail"
              color={layer.formIds.length > 0 ? 'secondaryText' : 'warning'}
            >
              {layer.formIds.length > 0
                ? `Linked to ${formatCount(layer.formIds.length, 'form')}`
                : 'Not linked to a form'}
            </AppText>
          </ListRow>
        ))}
      </ListCard>
    );
  }

  return (
    <Screen>
      <StackHeader title="Layers" subtitle={project.name} />
      <ScreenBody refreshControl={refreshControl}>
        <LayerUploadStatus upload={upload} />
        <QueryContent query={query}>{renderLayers}</QueryContent>
      </ScreenBody>
      {query.data && (
        <ActionBar
          primary={
            <Button
              icon="upload"
              label="Upload GeoJSON"
              isLoading={upload.isUploading}
              onPress={upload.chooseFile}
            />
          }
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Stop this upload?"
          message="The layer hasn’t finished uploading."
          confirmLabel="Stop upload"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={leaveScreen}
          onCancel={cancelLeaving}
        />
      )}
    </Screen>
  );
}
