import type { ApiClient } from './client';
import type { Invite, InviteCheck, InviteCreate, Project } from './types';

export function checkInvite(api: ApiClient, code: string): Promise<InviteCheck> {
  return api.requestJson('GET', `/invites/${code}/check`);
}

export function acceptInvite(api: ApiClient, code: string): Promise<Project> {
  return api.requestJson('POST', `/invites/${code}/accept`);
}

export function fetchInvites(api: ApiClient, projectId: string): Promise<Invite[]> {
  return api.requestJson('GET', `/projects/${projectId}/invites`);
}

export function createInvite(
  api: ApiClient,
  projectId: string,
  body: InviteCreate,
): Promise<Invite> {
  return api.requestJson('POST', `/projects/${projectId}/invites`, { body });
}

export function revokeInvite(api: ApiClient, code: string): Promise<Invite> {
  return api.requestJson('POST', `/invites/${code}/revoke`);
}
