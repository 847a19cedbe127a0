import type { ReactElement, ReactNode } from 'react';

import type { FormField, FormStep } from '../../../api/types';
import { isAttachmentType } from '../../../core/surveys/fieldValidation';
import {
  type AttachmentReferences,
  getFieldError,
  SITE_LABEL_KEY,
  SITE_LOCATION_KEY,
  type SurveyError,
} from '../../../core/surveys/surveyValidation';
import type { DraftEditor } from '../../../services/surveys/draftEditor';
import { AttachmentField } from '../../photos/components/AttachmentField';
import { useDraftValue } from '../hooks/useDraftValue';
import { FieldList } from './FieldList';
import { AnswerField } from './fields/AnswerField';
import { SiteLabelField, SiteLocationField } from './fields/siteFields';

interface StepFieldsProps {
  editor: DraftEditor;
  surveyId: string | null;
  /** Undefined for the Site step. */
  step: FormStep | undefined;
  reportedError: SurveyError | null;
  attachments: AttachmentReferences;
  notice?: ReactNode;
}

export function StepFields({
  editor,
  surveyId,
  step,
  reportedError,
  attachments,
  notice,
}: StepFieldsProps): ReactElement {
  const siteLocation = useDraftValue(editor, (content) => content.location);
  const fieldProps = { editor, isShowingErrors: reportedError !== null };

  function renderField(field: FormField): ReactElement {
    if (!isAttachmentType(field.type)) {
      return <AnswerField key={field.id} field={field} type={field.type} {...fieldProps} />;
    }
    return (
      <AttachmentField
        key={field.id}
        surveyId={surveyId}
        field={field}
        siteLocation={siteLocation}
        errorMessage={reportedError && surveyId ? getFieldError(field, {}, attachments) : null}
      />
    );
  }

  const fields = step?.fields.map(renderField) ?? [
    <SiteLabelField key={SITE_LABEL_KEY} {...fieldProps} />,
    <SiteLocationField key={SITE_LOCATION_KEY} {...fieldProps} />,
  ];
  return <FieldList fields={fields} reportedError={reportedError} notice={notice} />;
}
