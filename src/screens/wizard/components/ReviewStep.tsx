import type { ReactElement, ReactNode } from 'react';

import type { Attachment, FormStep } from '../../../api/types';
import { ScreenBody } from '../../../components/layout';
import { AnswerCards } from '../../../components/review/AnswerCards';
import { SkeletonList } from '../../../components/ui';
import type { DraftContent } from '../../../core/surveys/survey';
import type { SurveyError } from '../../../core/surveys/surveyValidation';

interface ReviewStepProps {
  steps: FormStep[];
  content: DraftContent;
  attachments: Attachment[];
  isLoading: boolean;
  errors?: SurveyError[];
  onEditStep?: (stepIndex: number) => void;
  /** Shown above the answers. */
  children?: ReactNode;
}

export function ReviewStep({
  content,
  isLoading,
  children,
  ...cardProps
}: ReviewStepProps): ReactElement {
  const { siteLabel, location, answers } = content;
  return (
    <ScreenBody>
      {children}
      {isLoading ? (
        <SkeletonList />
      ) : (
        <AnswerCards {...cardProps} siteLabel={siteLabel} location={location} answers={answers} />
      )}
    </ScreenBody>
  );
}
