import type { ApiClient } from './client';
import type { AuthSession, Credentials, PasswordChange, Registration } from './types';

export function registerUser(api: ApiClient, body: Registration): Promise<AuthSession> {
  return api.requestJson('POST', '/auth/register', { body });
}

export function createSession(api: ApiClient, body: Credentials): Promise<AuthSession> {
  return api.requestJson('POST', '/auth/login', { body });
}

export function revokeSession(api: ApiClient): Promise<null> {
  return api.requestJson('POST', '/auth/logout');
}

export function changePassword(api: ApiClient, body: PasswordChange): Promise<null> {
  return api.requestJson('PUT', '/auth/password', { body });
}
