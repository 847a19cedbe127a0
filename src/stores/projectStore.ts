import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalProject } from '../database/repositories/projects';

interface ProjectState {
  projects: LocalProject[];
  activeProject: LocalProject | null;
}

export function createProjectStore(): StoreApi<ProjectState> {
  return createStore<ProjectState>(() => ({ projects: [], activeProject: null }));
}
