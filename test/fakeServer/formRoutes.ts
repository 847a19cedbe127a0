import { randomUUID } from 'node:crypto';

import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Context, Hono } from 'hono';

import type { FormCreate, FormTemplate, FormUpdate } from '../../src/api/types';
import { type FormBody, getFormContent } from '../../src/core/forms/formContent';
import { getFormErrors } from '../../src/core/forms/formRules';
import { buildField, buildStep } from '../factories/forms';
import { requireAdmin, requireFound, requireMember, ResponseError } from './access';
import { addProjectRoutes, requireAnyProjectAdmin } from './projectRoutes';
import type { ServerState } from './state';

const FORM_TEMPLATES: FormTemplate[] = [
  {
    id: 'rapid-damage',
    name: 'Rapid damage assessment',
    description: 'A first pass.',
    steps: [buildStep([buildField({ label: 'Access notes' })], { id: 'access', title: 'Access' })],
  },
];

async function readFormBody(
  state: ServerState,
  context: Context,
  projectId: string,
): Promise<FormBody> {
  const { name, steps, layerIds, published = true } = await context.req.json<FormCreate>();
  const body = { name, steps, layerIds, published };
  if (getFormErrors(getFormContent(body)).size > 0) {
    throw new ResponseError(422, 'invalid_form');
  }
  if (layerIds.some((layerId) => state.layers.get(layerId)?.layer.projectId !== projectId)) {
    throw new ResponseError(422, 'unknown_layer');
  }
  return body;
}

function getComparedValues({ name, steps, layerIds, published }: FormBody): unknown[] {
  return [name, steps, new Set(layerIds), published];
}

export function addFormRoutes(app: Hono, state: ServerState): void {
  addProjectRoutes(app, state);

  app.get('/form-templates', (context) => {
    requireAnyProjectAdmin(state, context);
    return context.json(FORM_TEMPLATES);
  });

  app.get('/projects/:projectId/forms', (context) => {
    const { projectId } = context.req.param();
    requireMember(state, context, projectId);
    return context.json(state.listCurrentForms(projectId));
  });

  app.post('/projects/:projectId/forms', async (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    const body = await readFormBody(state, context, projectId);
    const id = (await context.req.json<FormCreate>()).formId ?? randomUUID();
    const form =
      state.formVersions.get(id)?.at(-1) ??
      state.addFormVersion({ ...body, id, projectId, updatedAt: new Date().toISOString() });
    if (form.projectId !== projectId) {
      throw new ResponseError(409, 'id_conflict');
    }
    if (!isEqual(getComparedValues(body), getComparedValues(form))) {
      throw new ResponseError(409, 'form_version_conflict');
    }
    return context.json(form, 201);
  });

  app.put('/forms/:formId', async (context) => {
    const form = requireFound(state.formVersions.get(context.req.param('formId'))?.at(-1));
    requireAdmin(state, context, form.projectId);
    const body = await readFormBody(state, context, form.projectId);
    if (isEqual(getComparedValues(body), getComparedValues(form))) {
      return context.json(form);
    }
    const { expectedVersion } = await context.req.json<FormUpdate>();
    if (expectedVersion !== form.version) {
      throw new ResponseError(409, 'form_version_conflict');
    }
    const updatedAt = new Date().toISOString();
    return context.json(state.addFormVersion({ ...form, ...body, updatedAt }));
  });

  app.get('/forms/:formId/versions/:version', (context) => {
    const { formId, version } = context.req.param();
    const form = requireFound(state.formVersions.get(formId)?.[Number(version) - 1]);
    requireMember(state, context, form.projectId);
    return context.json(form);
  });
}
