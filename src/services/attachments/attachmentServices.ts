import type { LocalAttachment } from '../../core/surveys/survey';
import { listAttachments } from '../../database/repositories/attachments';
import type { ServiceContext } from '../serviceContext';

export class AttachmentServices {
  constructor(private readonly context: ServiceContext) {}

  listAttachments(surveyId: string): Promise<LocalAttachment[]> {
    return listAttachments(this.context.database.executor, surveyId);
  }

  async recoverAfterRestart(): Promise<void> {}

  /** Returns the stored paths of the survey's attachments, thumbnails and queued originals. */
  async listSurveyFilePaths(surveyId: string): Promise<string[]> {
    return (await this.listAttachments(surveyId))
      .flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath])
      .filter((path) => path !== null);
  }
}
