import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog, MenuSheet } from '../../../components/ui';
import { formatSiteLabel } from '../../../core/formatting/text';
import { canDeleteSurvey } from '../../../core/surveys/survey';
import type { SurveySummary } from '../../../database/repositories/surveyList';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';

interface SurveyMenuProps {
  /** The menu is closed while this is null. */
  survey: SurveySummary | null;
  onClose: () => void;
}

/** A row's menu, and the deletion dialog that outlives it. */
export function SurveyMenu({ survey, onClose }: SurveyMenuProps): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { surveyService, syncService } = useUserServices();
  const [draftToDelete, setDraftToDelete] = useState<SurveySummary | null>(null);

  function handleDelete(draft: SurveySummary): void {
    setDraftToDelete(null);
    surveyService.deleteDraft(draft.id).catch(showError);
  }

  return (
    <>
      {survey && (
        <MenuSheet
          title={formatSiteLabel(survey.siteLabel)}
          subtitle={survey.formName}
          onClose={onClose}
          items={[
            {
              icon: survey.status === 'draft' ? 'pencil-outline' : 'eye-outline',
              label: survey.status === 'draft' ? 'Continue survey' : 'Open survey',
              onPress: () => navigation.navigate('Wizard', { surveyId: survey.id }),
            },
            survey.syncState === 'error' && {
              icon: 'refresh',
              label: 'Retry upload',
              onPress: () => void syncService.retrySurvey(survey.id).catch(showError),
            },
            canDeleteSurvey(survey) && {
              icon: 'trash-can-outline',
              label: 'Delete draft',
              isDestructive: true,
              onPress: () => setDraftToDelete(survey),
            },
          ]}
        />
      )}
      {draftToDelete && (
        <ConfirmDialog
          title={`Delete ${formatSiteLabel(draftToDelete.siteLabel)}?`}
          message="This draft and its photos are only on this phone. You can’t undo this."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => handleDelete(draftToDelete)}
          onCancel={() => setDraftToDelete(null)}
        />
      )}
    </>
  );
}
