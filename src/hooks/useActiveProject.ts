import { useStore } from 'zustand';

import type { LocalProject } from '../database/repositories/projects';
import { useUserServices } from './useServices';

/** The project navigator mounts only when the user has a project. */
export function useActiveProject(): LocalProject {
  const project = useStore(useUserServices().projectService.store, (state) => state.activeProject);
  if (project === null) {
    throw new Error('activeProject is null inside the project navigator');
  }
  return project;
}

export function useIsAdmin(): boolean {
  const { isMember, role } = useActiveProject();
  return isMember && role === 'admin';
}
