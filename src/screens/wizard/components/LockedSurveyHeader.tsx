import type { ReactElement } from 'react';

import { StackHeader } from '../../../components/layout';
import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { StatusChip } from '../../../components/ui';
import { formatSiteLabel } from '../../../core/formatting/text';
import type { SurveyWithForm } from '../../../services/surveys/surveyService';

export function LockedSurveyHeader({ survey, form }: SurveyWithForm): ReactElement {
  return (
    <StackHeader
      exitKind="close"
      title={formatSiteLabel(survey.siteLabel)}
      subtitle={form.name}
      action={<StatusChip {...SURVEY_STATUS_APPEARANCE[survey.status]} />}
    />
  );
}
