import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { acceptInvite } from '../api/invites';
import { createProject, fetchProjects, updateProject } from '../api/projects';
import type { Project, ProjectCreate, ProjectUpdate } from '../api/types';
import { getPreference, setPreference } from '../database/repositories/preferences';
import {
  listProjects,
  saveMemberships,
  updateProjectState,
} from '../database/repositories/projects';
import { deleteOtherAuthorsSurveys } from '../database/repositories/surveys';
import { createProjectStore } from '../stores/projectStore';
import type { ServiceContext } from './serviceContext';

const ACTIVE_PROJECT_KEY = 'activeProjectId';

/** The user's memberships, and the project that the screens show. */
export class ProjectService {
  readonly store = createProjectStore();

  /** Keeps a membership list fetched before a join from being stored after it. */
  private readonly membershipMutex = new Mutex();

  constructor(
    private readonly context: ServiceContext,
    private readonly requestSync: () => void,
  ) {}

  async loadProjects(): Promise<void> {
    const { executor } = this.context.database;
    const projects = await listProjects(executor);
    const activeProjectId =
      (await getPreference(executor, ACTIVE_PROJECT_KEY)) ?? this.context.user.projectId;
    const activeProject = projects.find(({ id }) => id === activeProjectId) ?? projects[0] ?? null;
    if (!isEqual(this.store.getState(), { projects, activeProject })) {
      this.store.setState({ projects, activeProject });
    }
  }

  async switchProject(projectId: string): Promise<void> {
    await setPreference(this.context.database.executor, ACTIVE_PROJECT_KEY, projectId);
    await this.loadProjects();
  }

  joinProject(inviteCode: string): Promise<Project> {
    return this.activateProject(() => acceptInvite(this.context.api, inviteCode));
  }

  createProject(values: ProjectCreate): Promise<Project> {
    return this.activateProject(() => createProject(this.context.api, values));
  }

  updateProject(projectId: string, values: ProjectUpdate): Promise<Project> {
    return this.membershipMutex.runExclusive(async () => {
      const project = await updateProject(this.context.api, projectId, values);
      await saveMemberships(this.context.database.executor, [project]);
      await this.loadProjects();
      return project;
    });
  }

  /** Stores and returns the current memberships. A lost one keeps only the user's own surveys. */
  pullMemberships(): Promise<Project[]> {
    return this.membershipMutex.runExclusive(async () => {
      const { api, database } = this.context;
      const memberships = await fetchProjects(api);
      await saveMemberships(database.executor, memberships);
      for (const project of await listProjects(database.executor)) {
        if (project.isMember && !memberships.some(({ id }) => id === project.id)) {
          await this.endMembership(project.id);
        }
      }
      await this.loadProjects();
      return memberships;
    });
  }

  private async endMembership(projectId: string): Promise<void> {
    const { database, user, changes } = this.context;
    await database.runTransaction(async (transaction) => {
      await updateProjectState(transaction, projectId, { isMember: false, pullCursor: null });
      await deleteOtherAuthorsSurveys(transaction, projectId, user.id);
    });
    changes.notifyListeners('surveys', 'attachments');
  }

  /** Stores the project that `sendRequest` returns, and switches to it. */
  private activateProject(sendRequest: () => Promise<Project>): Promise<Project> {
    return this.membershipMutex.runExclusive(async () => {
      const project = await sendRequest();
      await saveMemberships(this.context.database.executor, [project]);
      await this.switchProject(project.id);
      this.requestSync();
      return project;
    });
  }
}
