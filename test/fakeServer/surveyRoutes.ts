import type { Hono } from 'hono';

import type { HistoryEntry, RejectionCreate, SurveySubmission } from '../../src/api/types';
import { isAnswered } from '../../src/core/surveys/fieldValidation';
import { validateStep } from '../../src/core/surveys/surveyValidation';
import { EMPTY_ATTACHMENT_METADATA } from '../factories/attachments';
import { requireAdmin, requireFound, requireMember, ResponseError } from './access';
import type { ServerState, StoredSurvey } from './state';

function parseSubmission(state: ServerState, body: SurveySubmission): HistoryEntry {
  const { projectId, formId, ...content } = body;
  const form = state.formVersions.get(formId)?.[body.formVersion - 1];
  if (form?.projectId !== projectId) {
    throw new ResponseError(422, 'unknown_form_version');
  }
  const answers = Object.fromEntries(
    Object.entries(body.answers).flatMap(([id, answer]) =>
      isAnswered(answer) ? [[id, answer]] : [],
    ),
  );
  const fieldIds = form.steps.flatMap((step) => step.fields.map((field) => field.id));
  if (
    Object.keys(answers).some((fieldId) => !fieldIds.includes(fieldId)) ||
    form.steps.some((step) => validateStep(step, answers, body.attachments).length > 0)
  ) {
    throw new ResponseError(422, 'invalid_answer');
  }
  return {
    ...content,
    answers,
    attachments: body.attachments.map((entry) => ({ ...EMPTY_ATTACHMENT_METADATA, ...entry })),
    receivedAt: new Date().toISOString(),
    rejection: null,
  };
}

/** An attachment id belongs to one survey and one hash. */
function bindAttachments(state: ServerState, surveyId: string, submission: HistoryEntry): void {
  for (const { id, sha256 } of submission.attachments) {
    const binding = `${surveyId} ${sha256}`;
    if ((state.attachmentBindings.get(id) ?? binding) !== binding) {
      throw new ResponseError(409, 'id_conflict');
    }
    state.attachmentBindings.set(id, binding);
  }
}

export function rejectSubmission(
  state: ServerState,
  survey: StoredSurvey,
  body: RejectionCreate,
): void {
  const { status, submissionId } = state.describeSurvey(survey);
  if (submissionId !== body.submissionId) {
    throw new ResponseError(409, 'submission_superseded');
  }
  if (status !== 'synced') {
    throw new ResponseError(409, status === 'rejected' ? 'already_rejected' : 'survey_not_synced');
  }
  survey.current.rejection = {
    ...body,
    rejectedAt: new Date().toISOString(),
    rejectedByName: 'Test Admin',
  };
  state.recordChange(survey);
}

export function addSurveyRoutes(app: Hono, state: ServerState): void {
  app.put('/surveys/:id', async (context) => {
    const { id } = context.req.param();
    const body = await context.req.json<SurveySubmission>();
    const author = requireMember(state, context, body.projectId);
    const submission = parseSubmission(state, body);
    const survey: StoredSurvey = state.surveys.get(id) ?? {
      id,
      projectId: body.projectId,
      formId: body.formId,
      author,
      submissions: [],
      current: submission,
      changeNumber: 0,
    };
    if (survey.author !== author) {
      throw new ResponseError(403, 'not_author');
    }
    if (!survey.submissions.some(({ submissionId }) => submissionId === body.submissionId)) {
      bindAttachments(state, id, submission);
      survey.submissions.push(submission);
      survey.current = submission;
      state.recordChange(survey);
    }
    return context.json(state.describeSurvey(survey));
  });

  app.get('/surveys', (context) => {
    const { scope, projectId = '', cursor = '0', limit = '200' } = context.req.query();
    const user = requireMember(state, context, projectId);
    const changedSurveys = [...state.surveys.values()]
      .filter((survey) => survey.projectId === projectId && survey.changeNumber > Number(cursor))
      .filter((survey) => scope === 'project' || survey.author === user)
      .sort((first, second) => first.changeNumber - second.changeNumber);
    const page = changedSurveys.slice(0, Number(limit));
    return context.json({
      items: page.map((survey) => state.describeSurvey(survey)),
      nextCursor: String(page.at(-1)?.changeNumber ?? cursor),
      hasMore: changedSurveys.length > page.length,
    });
  });

  app.get('/surveys/:id', (context) => {
    const survey = requireFound(state.surveys.get(context.req.param('id')));
    requireMember(state, context, survey.projectId);
    return context.json(state.describeSurvey(survey));
  });

  app.get('/surveys/:id/history', (context) => {
    const survey = requireFound(state.surveys.get(context.req.param('id')));
    requireMember(state, context, survey.projectId);
    return context.json(
      survey.submissions.map((submission) => state.describeSubmission(submission)),
    );
  });

  app.post('/surveys/:id/reject', async (context) => {
    const survey = requireFound(state.surveys.get(context.req.param('id')));
    requireAdmin(state, context, survey.projectId);
    rejectSubmission(state, survey, await context.req.json<RejectionCreate>());
    return context.json(state.describeSurvey(survey));
  });
}
