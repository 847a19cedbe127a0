import type { FormField } from '../../src/api/types';
import type { DraftContent } from '../../src/core/surveys/survey';
import { getSurvey } from '../../src/database/repositories/surveys';
import { buildStep } from '../factories/forms';
import { createTestDraft } from '../factories/surveys';
import { openSurvey } from '../pages/surveyListPage';
import { findStep } from '../pages/wizardPage';
import { launchApp } from './launchApp';
import { createTestContext, getExecutor } from './testContext';

/** Opens a draft whose Site step is complete. By default it shows step 2, which holds `fields`. */
export async function launchDraft(
  fields: FormField[],
  { stepIndex = 1, ...content }: Partial<DraftContent> = {},
) {
  const context = await createTestContext({ steps: [buildStep(fields)] });
  const draft = await createTestDraft(context);
  await context.services.surveyService.saveDraft(draft.id, { ...draft, stepIndex, ...content });
  await launchApp(context.phone);
  await openSurvey(draft.siteLabel);
  await findStep(stepIndex + 1);
  return { ...context, readStoredSurvey: () => getSurvey(getExecutor(context), draft.id) };
}
