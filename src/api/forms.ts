import type { ApiClient } from './client';
import type { Form, FormCreate, FormTemplate, FormUpdate } from './types';

export function fetchForms(api: ApiClient, projectId: string): Promise<Form[]> {
  return api.requestJson('GET', `/projects/${projectId}/forms`);
}

export function fetchFormVersion(api: ApiClient, formId: string, version: number): Promise<Form> {
  return api.requestJson('GET', `/forms/${formId}/versions/${version}`);
}

export function fetchFormTemplates(api: ApiClient): Promise<FormTemplate[]> {
  return api.requestJson('GET', '/form-templates');
}

export function createForm(api: ApiClient, projectId: string, body: FormCreate): Promise<Form> {
  return api.requestJson('POST', `/projects/${projectId}/forms`, { body });
}

export function updateForm(api: ApiClient, formId: string, body: FormUpdate): Promise<Form> {
  return api.requestJson('PUT', `/forms/${formId}`, { body });
}
