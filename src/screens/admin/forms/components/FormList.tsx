import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { Notice, QueryContent, StateMessage } from '../../../../components/ui';
import { getErrorMessage } from '../../../../core/errorMessages';
import { getErrorCode } from '../../../../core/errors';
import type { FormListEntry } from '../../../../core/forms/formList';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useLocalQuery } from '../../../../hooks/useLocalQuery';
import { useUserServices } from '../../../../hooks/useServices';
import { useErrorToast } from '../../../../hooks/useToast';
import { useFormPull } from '../hooks/useFormPull';
import { FormCard } from './FormCard';
import { FormMenu } from './FormMenu';

interface FormListProps {
  projectId: string;
}

/** The project's downloaded forms and unsaved drafts, which stay editable offline. */
export function FormList({ projectId }: FormListProps): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const pullQuery = useFormPull();
  const isOnline = useIsOnline() && getErrorCode(pullQuery.error) !== 'no_connection';
  const { formService } = useUserServices();
  const [menuEntry, setMenuEntry] = useState<FormListEntry | null>(null);
  const entriesQuery = useLocalQuery({
    queryKey: ['formsWithDrafts', projectId],
    topics: ['forms'],
    queryFn: () => formService.listFormsWithDrafts(projectId),
  });
  const { refetch } = entriesQuery;

  // Autosave notifies no topic, because that would reload every form query on each keystroke.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function handleEdit(entry: FormListEntry): void {
    formService
      .openListEntry(projectId, entry.id)
      .then(() => navigation.navigate('FormBuilder'), showError);
  }

  function renderEntries(entries: FormListEntry[]): ReactElement {
    if (entries.length === 0) {
      return (
        <QueryContent query={pullQuery}>
          {() => (
            <StateMessage
              icon="form-select"
              title="No forms yet"
              message="Tap New form to start from a template, or build your own."
            />
          )}
        </QueryContent>
      );
    }
    return (
      <>
        {!isOnline && (
          <Notice
            tone="info"
            icon="wifi-off"
            message="You’re offline. You can edit these forms now and publish later."
          />
        )}
        {isOnline && pullQuery.isError && (
          <Notice
            tone="warning"
            title="This list may be out of date"
            message={getErrorMessage(pullQuery.error)}
            action={{ label: 'Try again', onPress: () => void pullQuery.refetch() }}
          />
        )}
        {entries.map((entry) => (
          <FormCard
            key={entry.id}
            entry={entry}
            onPress={() => handleEdit(entry)}
            onOpenMenu={() => setMenuEntry(entry)}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <QueryContent query={entriesQuery}>{renderEntries}</QueryContent>
      <FormMenu entry={menuEntry} onEdit={handleEdit} onClose={() => setMenuEntry(null)} />
    </>
  );
}
