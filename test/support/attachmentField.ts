import type { FormField, PhotoSource } from '../../src/api/types';
import type { FieldReference } from '../../src/core/attachments/attachment';
import { buildPhotoField, buildStep } from '../factories/forms';
import { createTestDraft } from '../factories/surveys';
import { createJpeg } from '../fixtures/images';
import { createTestContext, restartServices, type TestContext } from './testContext';

/** Drives the attachment services for one field of one draft. */
export class FieldDriver {
  private constructor(
    public context: TestContext,
    readonly field: FieldReference,
  ) {}

  /** The form also has another photo field, which comes first. */
  static async createDriver(fieldOverrides: Partial<FormField> = {}): Promise<FieldDriver> {
    const field = buildPhotoField(fieldOverrides);
    const steps = [buildStep([buildPhotoField({ id: 'hazards', label: 'Hazards' }), field])];
    const context = await createTestContext({ steps });
    const draft = await createTestDraft(context);
    return new FieldDriver(context, { surveyId: draft.id, fieldId: field.id });
  }

  get phone() {
    return this.context.phone;
  }

  get services() {
    return this.context.services.attachmentServices;
  }

  /** Returns the survey's attachments once the queue is idle. */
  async readState() {
    await this.services.photoQueue.waitUntilIdle();
    return this.services.getSurveyAttachments(this.field.surveyId);
  }

  openPicker(source: PhotoSource) {
    return this.services.captureService.capturePhotos(this.field, source);
  }

  /** Adds one photo with the picker tags `exif`, and returns the survey's last attachment. */
  async addPhoto(source: PhotoSource = 'library', exif = {}, content = createJpeg()) {
    this.phone.photos.selectPhoto(content, exif);
    await this.openPicker(source);
    return (await this.readState()).attachments.at(-1);
  }

  submitSurvey(): Promise<void> {
    return this.context.services.surveyService.submitSurvey(this.field.surveyId);
  }

  async syncSurvey(): Promise<void> {
    await this.submitSurvey();
    await this.context.services.syncService.runSync();
  }

  async restartApp(): Promise<void> {
    this.context = await restartServices(this.context);
  }

  readStoredFile(path: string) {
    return this.phone.fileSystem.files.get(this.phone.fileSystem.getDocumentUri(path));
  }

  listFileUris(): string[] {
    return [...this.phone.fileSystem.files.keys()];
  }
}
