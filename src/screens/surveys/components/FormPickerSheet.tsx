import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';

import type { Form } from '../../../api/types';
import {
  DividedList,
  IconTile,
  ListRow,
  QueryContent,
  Sheet,
  StateMessage,
} from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';
import { getReviewStepIndex } from '../../../core/surveys/survey';
import { useIsAdmin } from '../../../hooks/useActiveProject';
import { useForms } from '../../../hooks/useForms';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import type { DraftSite } from '../../../services/surveys/surveyService';

function describeForm({ steps }: Form): string {
  const questionCount = steps.flatMap((step) => step.fields).length;
  return `${formatCount(getReviewStepIndex(steps) + 1, 'step')} · ${formatCount(questionCount, 'question')}`;
}

interface FormPickerSheetProps {
  /** Prefills the new draft, as from a map feature. */
  site?: DraftSite;
  onClose: () => void;
}

function NoFormsMessage({ onClose }: FormPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const { syncScheduler } = useUserServices();
  const adminAdvice = {
    message: 'Build a form, or start from a template, under Projects & forms.',
    action: {
      label: 'Go to Admin',
      onPress(): void {
        onClose();
        navigation.navigate('Tabs', { screen: 'Admin' });
      },
    },
  };
  const surveyorAdvice = {
    message: 'Forms download when you have signal, once your coordinator has published them.',
    action: { label: 'Check again', onPress: () => syncScheduler.requestSync() },
  };
  return (
    <StateMessage
      icon="form-select"
      title="No forms yet"
      {...(useIsAdmin() ? adminAdvice : surveyorAdvice)}
    />
  );
}

/** Lists the published forms. Choosing one creates a draft and opens the wizard. */
export function FormPickerSheet({ site, onClose }: FormPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { surveyService } = useUserServices();
  const formsQuery = useForms();
  // The rows stay tappable while the sheet animates closed.
  const isCreatingRef = useRef(false);

  async function startSurvey(form: Form): Promise<void> {
    if (isCreatingRef.current) {
      return;
    }
    isCreatingRef.current = true;
    onClose();
    const draft = await surveyService.createDraft(form, site);
    navigation.navigate('Wizard', { surveyId: draft.id });
  }

  function renderForms(forms: Form[]): ReactElement {
    const publishedForms = forms.filter((form) => form.published);
    if (publishedForms.length === 0) {
      return <NoFormsMessage onClose={onClose} />;
    }
    return (
      <DividedList>
        {publishedForms.map((form) => (
          <ListRow
            key={form.id}
            title={form.name}
            detail={describeForm(form)}
            leading={<IconTile icon="clipboard-text-outline" />}
            onPress={() => void startSurvey(form).catch(showError)}
          />
        ))}
      </DividedList>
    );
  }

  return (
    <Sheet title="New survey" subtitle="Choose a form" onClose={onClose}>
      <QueryContent query={formsQuery}>{renderForms}</QueryContent>
    </Sheet>
  );
}
