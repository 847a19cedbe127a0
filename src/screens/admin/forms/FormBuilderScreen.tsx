import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar, Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { Button, Notice, TextField } from '../../../components/ui';
import { getErrorMessage } from '../../../core/errorMessages';
import { getErrorCode } from '../../../core/errors';
import { buildFormBody } from '../../../core/forms/formContent';
import { hasUnsavedChanges } from '../../../core/forms/formDraft';
import { describeDraft, describeSave } from '../../../core/forms/formText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useErrorToast, useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../platform/haptics';
import { spacing } from '../../../theme';
import { ConflictResolution } from './components/ConflictResolution';
import { LayerLinks } from './components/LayerLinks';
import { LeaveBuilderSheet } from './components/LeaveBuilderSheet';
import { PublicationCard } from './components/PublicationCard';
import { StepList } from './components/StepList';
import { useConflictingForm } from './hooks/useConflictingForm';
import { useFormDraft } from './hooks/useFormDraft';
import { useFormValidation } from './hooks/useFormValidation';

function isConflictError(error: unknown): boolean {
  return getErrorCode(error) === 'form_version_conflict';
}

export function FormBuilderScreen(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { editor, draft } = useFormDraft();
  const autosaveError = useStore(editor.store, (state) => state.autosaveError);
  const conflictingForm = useConflictingForm(draft);
  const [isConflictSheetOpen, setIsConflictSheetOpen] = useState(false);
  const { scrollViewRef, contentRef, errorDisplay, validateForm } = useFormValidation(
    draft.content,
  );
  const isChanged = hasUnsavedChanges(draft);
  const { isConfirming, cancelLeaving, leaveScreen } = useLeaveConfirmation(isChanged);
  const save = useMutation({
    mutationFn: () => editor.submitDraft(),
    onSuccess(form) {
      playSuccessHaptic();
      showToast({ message: describeSave(form) });
      leaveScreen();
    },
    onError: (error) => setIsConflictSheetOpen(isConflictError(error)),
  });

  function handleSave(): void {
    if (!validateForm()) {
      return;
    }
    if (hasUnsavedChanges(editor.getDraft())) {
      save.mutate();
    } else {
      showToast({ message: 'Nothing changed, so there’s no new version.' });
      leaveScreen();
    }
  }

  function handlePreview(): void {
    if (validateForm()) {
      const { name, steps } = buildFormBody(draft.content);
      navigation.navigate('FormPreview', { name, steps });
    }
  }

  return (
    <Screen>
      <StackHeader
        exitKind="close"
        title={draft.baseForm ? 'Edit form' : 'New form'}
        subtitle={
          save.isError && autosaveError === null
            ? 'Your changes are safe on this phone'
            : describeDraft(draft, isChanged)
        }
      />
      <ScreenBody ref={scrollViewRef}>
        <View ref={contentRef} style={[styles.content, save.isPending && styles.locked]}>
          {!isOnline && (
            <Notice
              tone="info"
              icon="wifi-off"
              message="You’re offline. Keep building, and publish when you’re back in range."
            />
          )}
          {autosaveError !== null && (
            <Notice
              tone="error"
              title="Your latest changes aren’t stored on this phone"
              message={getErrorMessage(autosaveError)}
            />
          )}
          {conflictingForm && (
            <ConflictResolution
              savedForm={conflictingForm}
              isSheetOpen={isConflictSheetOpen}
              setIsSheetOpen={setIsConflictSheetOpen}
              onKeepBoth={() => {
                editor.detachDraft().catch(showError);
                handleSave();
              }}
              onDiscardEdits={() => editor.resetDraft(conflictingForm)}
            />
          )}
          <View ref={errorDisplay.getAnchor('name')} style={styles.name}>
            <TextField
              label="Form name"
              isRequired
              placeholder="Such as Hazard check"
              enterKeyHint="done"
              value={draft.content.name}
              errorMessage={errorDisplay.getMessage('name')}
              onChangeText={(name) => editor.updateContent({ name })}
            />
          </View>
          <StepList errorDisplay={errorDisplay} />
          <LayerLinks errorDisplay={errorDisplay} />
          <PublicationCard />
        </View>
      </ScreenBody>
      <ActionBar
        error={conflictingForm ? null : save.error}
        secondary={
          <Button
            variant="outlined"
            label="Preview"
            isDisabled={save.isPending}
            onPress={handlePreview}
          />
        }
        primary={
          <Button
            icon={draft.content.published ? 'cloud-upload-outline' : 'content-save-outline'}
            label={draft.content.published ? 'Publish' : 'Save'}
            isLoading={save.isPending}
            onPress={handleSave}
          />
        }
      />
      {isConfirming && !save.isPending && (
        <LeaveBuilderSheet
          isAutosaved={autosaveError === null}
          onLeave={leaveScreen}
          onClose={cancelLeaving}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
  name: { marginBottom: spacing.xs },
});
