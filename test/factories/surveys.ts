import { randomBytes } from 'node:crypto';

import type { LocalAttachment, LocalSurvey } from '../../src/core/surveys/survey';
import { listAttachments } from '../../src/database/repositories/attachments';
import { attachments } from '../../src/database/tables/attachments';
import type { DraftSite } from '../../src/services/surveys/surveyService';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import { getExecutor, type PhoneContext } from '../support/testContext';
import { buildAttachment } from './attachments';

interface SurveyOptions extends DraftSite {
  photoCount?: number;
}

/** Stores random bytes as a photo of the `photos` field, without the capture pipeline. */
export async function attachTestPhoto(
  context: PhoneContext,
  surveyId: string,
): Promise<LocalAttachment> {
  const { fileSystem } = context.phone;
  const executor = getExecutor(context);
  const content = new Uint8Array(randomBytes(64));
  const photo = buildAttachment(content);
  const localPath = `users/${context.user.id}/attachments/${photo.id}.jpg`;
  const row: LocalAttachment = {
    ...photo,
    surveyId,
    position: (await listAttachments(executor, surveyId)).length,
    localPath,
    thumbnailPath: null,
    uploadState: 'pending',
  };
  await fileSystem.writeBytes(fileSystem.getDocumentUri(localPath), content);
  await executor.insert(attachments).values(row);
  return row;
}

/** Creates a draft whose Site step is complete. */
export async function createTestDraft(
  context: PhoneContext,
  { photoCount = 0, ...site }: SurveyOptions = {},
): Promise<LocalSurvey> {
  const draft = await context.services.surveyService.createDraft(context.form, {
    siteLabel: '14 Ridge Road',
    location: SITE_LOCATION,
    ...site,
  });
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
    await attachTestPhoto(context, draft.id);
  }
  return draft;
}

export async function submitTestSurvey(
  context: PhoneContext,
  options?: SurveyOptions,
): Promise<LocalSurvey> {
  const { surveyService } = context.services;
  const { id } = await createTestDraft(context, options);
  await surveyService.submitSurvey(id);
  return surveyService.getSurvey(id);
}
