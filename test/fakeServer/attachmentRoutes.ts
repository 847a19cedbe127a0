import { hash } from 'node:crypto';

import type { Context, Hono } from 'hono';

import { requireFound, requireMember, ResponseError } from './access';
import type { ServerState } from './state';

function sendAttachment(state: ServerState, context: Context, attachmentId: string): Response {
  const survey = [...state.surveys.values()].find(({ submissions }) =>
    submissions.flatMap(({ attachments }) => attachments).some(({ id }) => id === attachmentId),
  );
  requireMember(state, context, requireFound(survey).projectId);
  return context.body(requireFound(state.attachmentFiles.get(attachmentId)));
}

export function addAttachmentRoutes(app: Hono, state: ServerState): void {
  app.post('/surveys/:surveyId/attachments', async (context) => {
    const survey = requireFound(state.surveys.get(context.req.param('surveyId')));
    if (requireMember(state, context, survey.projectId) !== survey.author) {
      throw new ResponseError(403, 'not_author');
    }
    const { id, file } = await context.req.parseBody<{ id: string; file: File }>();
    const entry = survey.submissions
      .flatMap((submission) => submission.attachments)
      .find((attachment) => attachment.id === id);
    if (!entry) {
      throw new ResponseError(422, 'unknown_attachment');
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (hash('sha256', bytes) !== entry.sha256) {
      throw new ResponseError(422, 'attachment_mismatch');
    }
    state.attachmentFiles.set(id, bytes);
    state.recordChange(survey);
    const { status, missingAttachmentIds } = state.describeSurvey(survey);
    return context.json({
      remoteUrl: `/attachments/${id}`,
      surveyStatus: status,
      missingAttachmentIds,
    });
  });

  app.get('/attachments/:id', (context) => sendAttachment(state, context, context.req.param('id')));

  app.get('/attachments/:id/thumbnail', (context) =>
    sendAttachment(state, context, context.req.param('id')),
  );
}
