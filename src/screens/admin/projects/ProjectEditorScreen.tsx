import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import type { ProjectCreate } from '../../../api/types';
import { ActionBar, FormBody, Screen, StackHeader } from '../../../components/layout';
import { Button, ConfirmDialog, ControlledTextField } from '../../../components/ui';
import type { BoundingBox } from '../../../core/geometry/coordinates';
import { extentSchema, getExtentInput, projectSchema } from '../../../core/projects/projectSchema';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { ExtentFields, type ExtentSource } from './components/ExtentFields';
import { ExtentFraming } from './components/ExtentFraming';
import { LayerExtentSheet } from './components/LayerExtentSheet';

/** Without `projectId`, the screen creates a project. */
type ProjectEditorScreenProps = StaticScreenProps<{ projectId?: string }>;

export function ProjectEditorScreen({ route }: ProjectEditorScreenProps): ReactElement {
  const showToast = useToast();
  const { projectService } = useUserServices();
  const { device } = useAppServices();
  const activeProject = useActiveProject();
  const project = useStore(projectService.store, (state) =>
    state.projects.find(({ id }) => id === route.params.projectId),
  );
  const [extentSource, setExtentSource] = useState<ExtentSource | null>(null);
  // The same for every attempt, so that a retry after a lost response creates no second project.
  const [newProjectId] = useState(() => device.cryptography.createUuid());
  const save = useMutation({
    mutationFn: (values: ProjectCreate) =>
      project
        ? projectService.updateProject(project.id, values)
        : projectService.createProject({ ...values, projectId: newProjectId }),
    onSuccess: ({ name }) => handleSaved(name),
  });
  const { control, formState, setValue, submitForm } = useValidatedForm({
    schema: projectSchema,
    defaultValues: { name: project?.name ?? '', extent: getExtentInput(project?.extent) },
    mutation: save,
  });
  const extent = extentSchema.safeParse(useWatch({ control, name: 'extent' })).data;
  const { isConfirming, cancelLeaving, leaveScreen } = useLeaveConfirmation(formState.isDirty);

  function handleSaved(name: string): void {
    showToast({ message: project ? 'Project saved.' : `You’re now working in ${name}.` });
    leaveScreen();
  }

  function handleSelectExtent(selectedExtent: BoundingBox): void {
    setValue('extent', getExtentInput(selectedExtent), { shouldDirty: true, shouldValidate: true });
    setExtentSource(null);
  }

  return (
    <Screen>
      {extentSource === 'map' ? (
        <ExtentFraming
          initialExtent={extent ?? activeProject.extent}
          onSelect={handleSelectExtent}
          onClose={() => setExtentSource(null)}
        />
      ) : (
        <>
          <StackHeader exitKind="close" title={project ? 'Edit project' : 'New project'} />
          <FormBody>
            <ControlledTextField
              control={control}
              name="name"
              label="Project name"
              isRequired
              placeholder="Usually the name of the fire"
              enterKeyHint="done"
            />
            <ExtentFields control={control} extent={extent} onOpenSource={setExtentSource} />
          </FormBody>
          <ActionBar
            error={save.error}
            primary={
              <Button
                label={project ? 'Save project' : 'Create project'}
                isLoading={save.isPending}
                onPress={submitForm}
              />
            }
          />
        </>
      )}
      {extentSource === 'layer' && (
        <LayerExtentSheet onSelect={handleSelectExtent} onClose={() => setExtentSource(null)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={project ? `Discard your changes to ${project.name}?` : 'Discard this new project?'}
          message="What you entered hasn’t been saved."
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
