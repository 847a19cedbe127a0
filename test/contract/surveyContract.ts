import { randomUUID } from 'node:crypto';

import { fetchSurveyHistory } from '../../src/api/review';
import { fetchChangedSurveys } from '../../src/api/submissions';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import { type ContractServer, expectRefusal, TestProject } from './contractServer';

export function defineSurveyTests(getServer: () => ContractServer): void {
  let project: TestProject;

  async function submitWithPhotos(photoCount: number) {
    const photos = Array.from({ length: photoCount }, () => project.createPhoto());
    return { photos, survey: await project.submitSurvey({ attachments: photos }) };
  }

  function pullPage(query) {
    return project.surveyor.api.requestJson('GET', '/surveys', {
      query: { scope: 'project', projectId: project.id, ...query },
    });
  }

  beforeEach(async () => {
    project = await TestProject.createProject(getServer());
  });

  describe('submission', () => {
    it('returns the stored survey with its missing attachments', async () => {
      const [surveyId, submissionId] = [randomUUID(), randomUUID()];
      const photo = project.createPhoto();

      const survey = await project.submitSurvey(
        { submissionId, answers: { notes: 'Roof lost' }, attachments: [photo] },
        surveyId,
      );

      expect(survey).toEqual({
        id: surveyId,
        submissionId,
        projectId: project.id,
        formId: project.form.id,
        formVersion: 1,
        authorId: project.surveyor.user.id,
        authorName: project.surveyor.user.name,
        siteLabel: '14 Ridge Road',
        location: SITE_LOCATION,
        answers: { notes: 'Roof lost' },
        attachments: [{ ...photo, remoteUrl: null }],
        missingAttachmentIds: [photo.id],
        status: 'submitted',
        rejection: null,
        createdAt: '2027-01-08T00:04:00Z',
        updatedAt: '2027-01-08T00:04:00Z',
        submittedAt: '2027-01-08T00:04:00Z',
        receivedAt: expect.any(String),
      });
    });

    it('is synced at once without attachments', async () => {
      expect(await project.submitSurvey()).toMatchObject({ status: 'synced' });
    });

    it.each([
      ['invalid_answer', { answers: { notes: 7 } }],
      ['invalid_answer', { answers: { unknownField: 'text' } }],
      ['unknown_form_version', { formVersion: 2 }],
    ])('is refused with %s for %j', async (code, overrides) => {
      await expectRefusal(project.submitSurvey(overrides), 422, code);
    });

    it('is refused for another author’s survey', async () => {
      const { id } = await project.submitSurvey();

      await expectRefusal(project.submitSurvey({}, id, project.admin), 403, 'not_author');
    });

    it('is refused with another survey’s attachment id', async () => {
      const { photos } = await submitWithPhotos(1);

      await expectRefusal(project.submitSurvey({ attachments: photos }), 409, 'id_conflict');
    });

    it('is kept in the history after a resubmission', async () => {
      const { id } = await project.submitSurvey({ siteLabel: 'First' });

      await project.submitSurvey({ siteLabel: 'Second' }, id);

      expect(await fetchSurveyHistory(project.surveyor.api, id)).toMatchObject([
        { siteLabel: 'First' },
        { siteLabel: 'Second' },
      ]);
    });

    it('does not become current again when it is replayed', async () => {
      const { id, submissionId } = await project.submitSurvey();
      const resubmission = await project.submitSurvey({}, id);

      expect(await project.submitSurvey({ submissionId }, id)).toEqual(resubmission);
    });

    it('has no history until it arrives', async () => {
      await expectRefusal(fetchSurveyHistory(project.surveyor.api, randomUUID()), 404, 'not_found');
    });
  });

  describe('upload', () => {
    it('reports synced only for the last attachment', async () => {
      const { survey, photos } = await submitWithPhotos(2);

      const receipts = [
        await project.uploadPhoto(survey, photos[0]),
        await project.uploadPhoto(survey, photos[1]),
      ];

      expect(receipts).toMatchObject([
        { surveyStatus: 'submitted', missingAttachmentIds: [photos[1].id] },
        { surveyStatus: 'synced', missingAttachmentIds: [] },
      ]);
    });

    it('gives the same receipt when it is repeated', async () => {
      const { survey, photos } = await submitWithPhotos(1);
      const receipt = await project.uploadPhoto(survey, photos[0]);

      expect(await project.uploadPhoto(survey, photos[0])).toEqual(receipt);
    });

    it('shows in the history as a remoteUrl', async () => {
      const { survey, photos } = await submitWithPhotos(2);

      const { remoteUrl } = await project.uploadPhoto(survey, photos[0]);

      expect(await fetchSurveyHistory(project.surveyor.api, survey.id)).toMatchObject([
        { attachments: [{ remoteUrl }, { remoteUrl: null }] },
      ]);
    });

    it('is not needed again for a resubmission', async () => {
      const { survey, photos } = await submitWithPhotos(1);
      await project.uploadPhoto(survey, photos[0]);

      expect(await project.submitSurvey({ attachments: photos }, survey.id)).toMatchObject({
        status: 'synced',
      });
    });

    it('is refused when its bytes differ from the manifest', async () => {
      const { survey, photos } = await submitWithPhotos(2);

      await expectRefusal(
        project.uploadPhoto(survey, photos[0], photos[1].id),
        422,
        'attachment_mismatch',
      );
    });

    it('is refused when no manifest lists it', async () => {
      const survey = await project.submitSurvey();

      await expectRefusal(
        project.uploadPhoto(survey, project.createPhoto()),
        422,
        'unknown_attachment',
      );
    });
  });

  describe('rejection', () => {
    it('survives a replay', async () => {
      const { id, submissionId } = await project.rejectSurvey(await project.submitSurvey());

      expect(await project.submitSurvey({ submissionId }, id)).toMatchObject({
        status: 'rejected',
        rejection: { submissionId, reason: 'Check the roof' },
      });
    });

    it('is cleared by a resubmission', async () => {
      const { id } = await project.rejectSurvey(await project.submitSurvey());

      expect(await project.submitSurvey({}, id)).toMatchObject({
        status: 'synced',
        rejection: null,
      });
    });

    it('is refused for an earlier submission', async () => {
      const survey = await project.submitSurvey();
      await project.submitSurvey({}, survey.id);

      await expectRefusal(project.rejectSurvey(survey), 409, 'submission_superseded');
    });

    it('is refused while attachments are missing', async () => {
      const { survey } = await submitWithPhotos(1);

      await expectRefusal(project.rejectSurvey(survey), 409, 'survey_not_synced');
    });

    it('is refused for a surveyor', async () => {
      const survey = await project.submitSurvey();

      await expectRefusal(project.rejectSurvey(survey, project.surveyor), 403, 'admin_required');
    });
  });

  describe('pull', () => {
    it('pages in the order of the last change', async () => {
      const firstSurvey = await project.submitSurvey();
      const secondSurvey = await project.submitSurvey();
      const rejectedSurvey = await project.rejectSurvey(firstSurvey);

      const firstPage = await pullPage({ limit: 1 });
      const secondPage = await pullPage({ limit: 1, cursor: firstPage.nextCursor });

      expect([firstPage, secondPage]).toMatchObject([
        { items: [secondSurvey], hasMore: true },
        { items: [rejectedSurvey], hasMore: false },
      ]);
    });

    it('returns the same cursor when nothing has changed', async () => {
      const { api } = project.surveyor;
      await project.submitSurvey();
      const { nextCursor } = await fetchChangedSurveys(api, project.id, null);

      expect(await fetchChangedSurveys(api, project.id, nextCursor)).toEqual({
        items: [],
        nextCursor,
        hasMore: false,
      });
    });

    it('limits scope=mine to the caller’s surveys', async () => {
      const { id } = await project.submitSurvey();
      await project.submitSurvey({}, randomUUID(), project.admin);

      expect(await pullPage({ scope: 'mine' })).toMatchObject({ items: [{ id }] });
    });
  });
}
