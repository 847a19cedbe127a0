import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useQueryRefresh } from '../hooks/useQueryRefresh';
import { useUserServices } from '../hooks/useServices';
import { NavigationRoot } from './NavigationRoot';
import { NoProjectStack } from './NoProjectStack';
import { ProjectStack } from './ProjectStack';

function SignedInStack({ hasProject }: { hasProject: boolean }): ReactElement {
  useQueryRefresh();
  return hasProject ? <ProjectStack /> : <NoProjectStack />;
}

export function SignedInRoot(): ReactElement {
  const { projectService, syncScheduler } = useUserServices();
  const hasProject = useStore(projectService.store, (state) => state.activeProject !== null);

  useEffect(() => syncScheduler.startTriggers(), [syncScheduler]);

  return (
    // The key discards the routes of one stack before the other mounts.
    <NavigationRoot key={String(hasProject)}>
      <SignedInStack hasProject={hasProject} />
    </NavigationRoot>
  );
}
