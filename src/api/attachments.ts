import { z } from 'zod/v3';

import type { AttachmentVariant } from '../core/attachments/attachment';
import type { LocalAttachment } from '../core/surveys/survey';
import type { ApiClient, DownloadOptions, UploadOptions } from './client';
import { assertResponseShape } from './responses';
import type { AttachmentReceipt } from './types';

const receiptSchema = z.object({
  remoteUrl: z.string(),
  missingAttachmentIds: z.array(z.string()),
});

export async function uploadAttachment(
  api: ApiClient,
  { id, surveyId, fieldId, mime, takenAt, lat, lon }: LocalAttachment,
  options: Pick<UploadOptions, 'fileUri' | 'onProgress'>,
): Promise<AttachmentReceipt> {
  const fields = {
    id,
    fieldId,
    mime,
    ...(takenAt !== null && { takenAt }),
    ...(lat !== null && lon !== null && { lat: String(lat), lon: String(lon) }),
  };
  const path = `/surveys/${surveyId}/attachments`;
  const receipt = await api.uploadFile<AttachmentReceipt>(path, { ...options, mime, fields });
  assertResponseShape(receiptSchema, receipt);
  return receipt;
}

export function downloadAttachment(
  api: ApiClient,
  attachmentId: string,
  variant: AttachmentVariant,
  options: DownloadOptions,
): Promise<void> {
  const path = `/attachments/${attachmentId}`;
  return api.downloadFile(variant === 'full' ? path : `${path}/thumbnail`, options);
}
