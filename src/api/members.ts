import type { ApiClient } from './client';
import type { Member, MemberUpdate, operations } from './types';

type RemovalQuery = operations['remove_member']['parameters']['query'];

export function fetchMembers(api: ApiClient, projectId: string): Promise<Member[]> {
  return api.requestJson('GET', `/projects/${projectId}/members`);
}

export function updateMember(
  api: ApiClient,
  projectId: string,
  userId: string,
  body: MemberUpdate,
): Promise<Member> {
  return api.requestJson('PATCH', `/projects/${projectId}/members/${userId}`, { body });
}

export function removeMember(
  api: ApiClient,
  projectId: string,
  userId: string,
  query: RemovalQuery,
): Promise<null> {
  return api.requestJson('DELETE', `/projects/${projectId}/members/${userId}`, { query });
}
