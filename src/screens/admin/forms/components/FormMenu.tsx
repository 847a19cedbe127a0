import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { Form } from '../../../../api/types';
import { ConfirmDialog, type MenuItem, MenuSheet } from '../../../../components/ui';
import { type FormDraft, hasUnsavedChanges } from '../../../../core/forms/formDraft';
import type { FormListEntry } from '../../../../core/forms/formList';
import { describeSave, formatFormName } from '../../../../core/forms/formText';
import { getCopyContent } from '../../../../core/forms/initialContent';
import { useUserServices } from '../../../../hooks/useServices';
import { useErrorToast, useToast } from '../../../../hooks/useToast';
import { useStartForm } from '../hooks/useStartForm';

interface FormMenuProps {
  /** The menu is closed while this is null. */
  entry: FormListEntry | null;
  onEdit: (entry: FormListEntry) => void;
  onClose: () => void;
}

/** A form's menu, and the request and dialog that outlive it. */
export function FormMenu({ entry, onEdit, onClose }: FormMenuProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const startForm = useStartForm();
  const { formService } = useUserServices();
  const [draftToDiscard, setDraftToDiscard] = useState<FormDraft | null>(null);
  const publicationToggle = useMutation({
    mutationFn: (form: Form) => formService.setPublished(form, !form.published),
    onMutate: (form) => showToast({ message: form.published ? 'Unpublishing…' : 'Publishing…' }),
    onSuccess: (form) => showToast({ message: describeSave(form) }),
    onError: showError,
  });

  function listSavedFormItems(form: Form): MenuItem[] {
    return [
      {
        icon: 'cellphone-play',
        label: 'Preview',
        onPress: () => navigation.navigate('FormPreview', { name: form.name, steps: form.steps }),
      },
      {
        icon: 'chart-bar',
        label: 'Summary',
        onPress: () => navigation.navigate('FormSummary', { formId: form.id }),
      },
      {
        icon: 'export-variant',
        label: 'Export surveys',
        onPress: () => navigation.navigate('Export', { formId: form.id }),
      },
      {
        icon: 'content-copy',
        label: 'Make a copy',
        onPress: () => startForm(getCopyContent(form)),
      },
      {
        icon: form.published ? 'eye-off-outline' : 'eye-outline',
        label: form.published ? 'Unpublish' : 'Publish',
        detail: form.published ? 'Only hides it from the form picker' : 'Lets surveyors choose it',
        onPress: () => publicationToggle.mutate(form),
      },
    ];
  }

  function handleDiscard(draft: FormDraft): void {
    setDraftToDiscard(null);
    formService.editor.discardDraft(draft.id).catch(showError);
  }

  return (
    <>
      {entry && (
        <MenuSheet
          title={entry.savedForm?.name ?? formatFormName(entry.draft.content.name)}
          onClose={onClose}
          items={[
            { icon: 'pencil-outline', label: 'Edit form', onPress: () => onEdit(entry) },
            ...(entry.savedForm ? listSavedFormItems(entry.savedForm) : []),
            hasUnsavedChanges(entry.draft) && {
              icon: 'trash-can-outline',
              label: entry.savedForm ? 'Discard unsaved changes' : 'Discard form',
              isDestructive: true,
              onPress: () => setDraftToDiscard(entry.draft),
            },
          ]}
        />
      )}
      {draftToDiscard && (
        <ConfirmDialog
          title={`Discard your work on “${formatFormName(draftToDiscard.content.name)}”?`}
          message="It is only on this phone. You can’t undo this."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => handleDiscard(draftToDiscard)}
          onCancel={() => setDraftToDiscard(null)}
        />
      )}
    </>
  );
}
