import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionBar, FormBody, Screen, StackHeader } from '../../../../components/layout';
import { Button, ConfirmDialog, ErrorNotice } from '../../../../components/ui';
import {
  getChangedSettings,
  getLayerSettings,
  type LayerSettings,
  layerSettingsSchema,
} from '../../../../core/layers/layerSettings';
import type { LocalLayer } from '../../../../core/layers/localLayer';
import { useLeaveConfirmation } from '../../../../hooks/useLeaveConfirmation';
import { useUserServices } from '../../../../hooks/useServices';
import { useToast } from '../../../../hooks/useToast';
import { useValidatedForm } from '../../../../hooks/useValidatedForm';
import { useLayerUpload } from '../hooks/useLayerUpload';
import { LayerFileCard } from './LayerFileCard';
import { LayerSettingsFields } from './LayerSettingsFields';
import { LayerUploadStatus } from './LayerUploadStatus';

interface LayerEditorProps {
  layer: LocalLayer;
}

export function LayerEditor({ layer }: LayerEditorProps): ReactElement {
  const showToast = useToast();
  const { layerService, syncScheduler } = useUserServices();
  const [initialSettings] = useState(() => getLayerSettings(layer));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const save = useMutation({
    mutationFn: (settings: LayerSettings) =>
      layerService.updateLayer(layer.id, getChangedSettings(initialSettings, settings)),
    onSuccess: ({ name }) => finishEditing(`${name} saved.`),
  });
  const deletion = useMutation({
    mutationFn: () => layerService.deleteLayer(layer),
    onSuccess: () => finishEditing(`${layer.name} deleted.`),
  });
  const upload = useLayerUpload({
    sendFile: (transfer) => layerService.replaceLayerFile(layer.id, transfer),
    onSuccess(replacedLayer) {
      showToast({ message: 'File replaced. Surveyors will be offered the update.' });
      void layerService.downloader.downloadLayer(replacedLayer);
    },
  });
  const { control, formState, submitForm } = useValidatedForm({
    schema: layerSettingsSchema,
    defaultValues: initialSettings,
    mutation: save,
  });
  const color = useWatch({ control, name: 'color' });
  const { isConfirming, cancelLeaving, leaveScreen } = useLeaveConfirmation(
    formState.isDirty || upload.isUploading,
  );

  function finishEditing(message: string): void {
    // A change of links publishes new versions of the forms.
    syncScheduler.requestSync();
    showToast({ message });
    setIsConfirmingDeletion(false);
    leaveScreen();
  }

  return (
    <Screen>
      <StackHeader title="Edit layer" />
      <FormBody>
        <LayerFileCard layer={{ ...layer, style: { color } }}>
          <LayerUploadStatus upload={upload} />
          <Button
            variant="outlined"
            icon="file-replace-outline"
            label="Replace file"
            isLoading={upload.isUploading}
            onPress={upload.chooseFile}
          />
        </LayerFileCard>
        <LayerSettingsFields control={control} propertyNames={layer.propertyNames} />
        <Button
          variant="outlined"
          icon="trash-can-outline"
          label="Delete layer"
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </FormBody>
      <ActionBar
        error={save.error}
        primary={
          <Button
            label="Save layer"
            isLoading={save.isPending}
            isDisabled={upload.isUploading}
            onPress={submitForm}
          />
        }
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete ${layer.name}?`}
          message="It will be removed from its forms and from every phone. Surveys aren’t affected. You can’t undo this."
          confirmLabel="Delete"
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirmingDeletion(false)}
        >
          <ErrorNotice error={deletion.error} />
        </ConfirmDialog>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Discard your changes?"
          message={`Your changes to ${layer.name} haven’t been saved.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={leaveScreen}
          onCancel={cancelLeaving}
        />
      )}
    </Screen>
  );
}
