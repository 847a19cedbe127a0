import { sumBy } from 'es-toolkit/math/sumBy';
import type { Context, Hono } from 'hono';

import type { FieldSummary, Form, FormField, Survey } from '../../src/api/types';
import { requireAdmin, requireFound, requireMember } from './access';
import type { ServerState } from './state';

const ESTIMATED_ROW_BYTES = 2048;

type SurveyQuery = Record<string, string | undefined>;

function hasOption(survey: Survey, fieldId: string, option?: string): boolean {
  return [survey.answers[fieldId]].flat().includes(option);
}

function matchesSearch({ siteLabel, authorName }: Survey, search: string): boolean {
  const text = `${siteLabel} ${authorName}`.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

function matchesQuery(survey: Survey, query: SurveyQuery): boolean {
  const { search, formId, status, authorId, fieldId, option } = query;
  const { receivedFrom, submittedFrom, submittedBefore } = query;
  return [
    !search || matchesSearch(survey, search),
    !formId || survey.formId === formId,
    !status || survey.status === status,
    !authorId || survey.authorId === authorId,
    !fieldId || hasOption(survey, fieldId, option),
    !receivedFrom || Date.parse(survey.receivedAt) >= Date.parse(receivedFrom),
    !submittedFrom || Date.parse(survey.submittedAt) >= Date.parse(submittedFrom),
    !submittedBefore || Date.parse(survey.submittedAt) < Date.parse(submittedBefore),
    query.excludeRejected !== 'true' || survey.status !== 'rejected',
  ].every(Boolean);
}

/** Returns the most recently received first. */
export function findSurveys(state: ServerState, projectId: string, query: SurveyQuery): Survey[] {
  return [...state.surveys.values()]
    .map((survey) => state.describeSurvey(survey))
    .filter((survey) => survey.projectId === projectId && matchesQuery(survey, query))
    .sort((first, second) => Date.parse(first.receivedAt) - Date.parse(second.receivedAt))
    .reverse();
}

function summarizeField({ id, label, type, options }: FormField, surveys: Survey[]): FieldSummary {
  return {
    fieldId: id,
    label,
    type,
    answeredCount: surveys.filter((survey) => id in survey.answers).length,
    options: options.map((option) => ({
      option,
      count: surveys.filter((survey) => hasOption(survey, id, option)).length,
    })),
  };
}

/** Downloads hold only site labels, because the app passes them on without reading them. */
export function addReviewRoutes(app: Hono, state: ServerState): void {
  function requireFormSurveys(context: Context, formId: string): { form: Form; surveys: Survey[] } {
    const form = requireFound(state.formVersions.get(formId)?.at(-1));
    requireAdmin(state, context, form.projectId);
    return {
      form,
      surveys: findSurveys(state, form.projectId, { ...context.req.query(), formId }),
    };
  }

  app.get('/projects/:projectId/surveys', (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    const { cursor = '0', limit = '50', ...query } = context.req.query();
    const surveys = findSurveys(state, projectId, query);
    const endIndex = Number(cursor) + Number(limit);
    return context.json({
      items: surveys.slice(Number(cursor), endIndex),
      nextCursor: endIndex < surveys.length ? String(endIndex) : null,
      total: surveys.length,
    });
  });

  app.get('/forms/:formId/summary', (context) => {
    const { form, surveys } = requireFormSurveys(context, context.req.param('formId'));
    const countedSurveys = surveys.filter((survey) => survey.status !== 'rejected');
    const choiceFields = form.steps
      .flatMap((step) => step.fields)
      .filter((field) => field.options.length > 0);
    return context.json({
      surveyCount: countedSurveys.length,
      fields: choiceFields.map((field) => summarizeField(field, countedSurveys)),
    });
  });

  app.get('/forms/:formId/export/estimate', (context) => {
    const { surveys } = requireFormSurveys(context, context.req.param('formId'));
    const attachments = surveys
      .flatMap((survey) => survey.attachments)
      .filter(({ remoteUrl }) => remoteUrl);
    const rowBytes = surveys.length * ESTIMATED_ROW_BYTES;
    return context.json({
      surveyCount: surveys.length,
      attachmentCount: attachments.length,
      estimatedBytes: {
        csv: rowBytes,
        geojson: rowBytes,
        zip: rowBytes + sumBy(attachments, ({ bytes }) => bytes),
      },
    });
  });

  app.get('/forms/:formId/export', (context) => {
    const { surveys } = requireFormSurveys(context, context.req.param('formId'));
    return context.text(surveys.map((survey) => survey.siteLabel).join('\n'));
  });

  app.get('/surveys/:id/report', (context) => {
    const survey = requireFound(state.surveys.get(context.req.param('id')));
    requireMember(state, context, survey.projectId);
    return context.text(survey.current.siteLabel);
  });
}
