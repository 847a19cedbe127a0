import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { rejectSurvey } from '../../../api/review';
import type { Survey } from '../../../api/types';
import { Button, ControlledTextField, ErrorNotice, Sheet } from '../../../components/ui';
import { rejectionSchema } from '../../../core/admin/rejectionSchema';
import { type AppErrorCode, getErrorCode } from '../../../core/errors';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast, useToast } from '../../../hooks/useToast';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useAdminInvalidation } from '../hooks/useAdminQuery';

const OUTDATED_SURVEY_CODES: AppErrorCode[] = ['submission_superseded', 'already_rejected'];

interface RejectButtonProps {
  survey: Survey;
}

/** Asks for a reason in a sheet. The typed reason is kept while the sheet is closed. */
export function RejectButton({ survey }: RejectButtonProps): ReactElement {
  const showToast = useToast();
  const showError = useErrorToast();
  const { api, syncScheduler } = useUserServices();
  const invalidateQueries = useAdminInvalidation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function reloadSurvey(): Promise<void> {
    await invalidateQueries();
    setIsSheetOpen(false);
    // The survey list and the map show this phone's copy.
    syncScheduler.requestSync();
  }

  const rejection = useMutation({
    mutationFn: ({ reason }: { reason: string }) =>
      rejectSurvey(api, survey.id, { submissionId: survey.submissionId, reason }),
    async onSuccess() {
      await reloadSurvey();
      showToast({ message: `Sent back to ${survey.authorName}.` });
    },
    async onError(error) {
      if (OUTDATED_SURVEY_CODES.includes(getErrorCode(error))) {
        await reloadSurvey();
        showError(error);
      }
    },
  });
  const { control, submitForm } = useValidatedForm({
    schema: rejectionSchema,
    defaultValues: { reason: '' },
    mutation: rejection,
  });

  return (
    <>
      <Button
        variant="outlined"
        label="Reject"
        isDestructive
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={`Reject ${survey.siteLabel}?`}
          subtitle={`${survey.authorName} will see your reason, and can fix the survey and send it again.`}
          onClose={() => setIsSheetOpen(false)}
        >
          <ControlledTextField
            control={control}
            name="reason"
            label="Reason"
            placeholder="What needs to change?"
            isRequired
            multiline
            style={styles.reason}
          />
          <ErrorNotice error={rejection.error} />
          <Button
            label="Reject survey"
            isDestructive
            isLoading={rejection.isPending}
            onPress={submitForm}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: 104 },
});
