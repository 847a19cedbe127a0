import type { ServiceContext } from '../serviceContext';

export class AttachmentServices {
  constructor(private readonly context: ServiceContext) {}

  async recoverAfterRestart(): Promise<void> {}

  /** Returns the stored paths of the survey's attachments, thumbnails and queued originals. */
  async listSurveyFilePaths(surveyId: string): Promise<string[]> {
    return [];
  }
}
