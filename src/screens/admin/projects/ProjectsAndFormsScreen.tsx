import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionBar, Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { ProjectSwitcherSheet } from '../../../components/ProjectSwitcherSheet';
import { Button, SectionTitle } from '../../../components/ui';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { FormList } from '../forms/components/FormList';
import { NewFormSheet } from '../forms/components/NewFormSheet';
import { useFormPull } from '../forms/hooks/useFormPull';
import { ProjectCard } from './components/ProjectCard';

export function ProjectsAndFormsScreen(): ReactElement {
  const navigation = useNavigation();
  const project = useActiveProject();
  const [openSheet, setOpenSheet] = useState<'projects' | 'newForm' | null>(null);
  const refreshControl = useRefreshControl(useFormPull().refetch);

  return (
    <Screen>
      <StackHeader
        title="Projects & forms"
        action={
          <Button
            variant="text"
            label="Switch"
            accessibilityLabel="Switch project"
            onPress={() => setOpenSheet('projects')}
          />
        }
      />
      <ScreenBody refreshControl={refreshControl}>
        <SectionTitle
          title="Project"
          action={
            <Button
              variant="text"
              icon="plus"
              label="New project"
              onPress={() => navigation.navigate('ProjectEditor', {})}
            />
          }
        />
        <ProjectCard project={project} />
        <SectionTitle title="Forms" />
        <FormList projectId={project.id} />
      </ScreenBody>
      <ActionBar
        primary={<Button icon="plus" label="New form" onPress={() => setOpenSheet('newForm')} />}
      />
      {openSheet === 'projects' && <ProjectSwitcherSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'newForm' && <NewFormSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
