import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar, FormBody, Screen, StackHeader } from '../../components/layout';
import { Button, ControlledTextField } from '../../components/ui';
import { inviteCodeSchema } from '../../core/accountSchemas';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { COMPACT_FONT_SCALE_LIMIT, fontFamilies } from '../../theme';
import { FormIntroduction } from './components/FormIntroduction';
import { useInviteVerification } from './hooks/useInviteVerification';

export function InviteCodeScreen(): ReactElement {
  const verification = useInviteVerification();
  const { control, submitForm } = useValidatedForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    mutation: verification,
  });

  return (
    <Screen>
      <StackHeader title="Join a project" />
      <FormBody>
        <FormIntroduction
          icon="ticket-confirmation-outline"
          title="Enter your code"
          detail="Your coordinator gives you 8 letters and numbers. This step needs a connection."
        />
        <ControlledTextField
          control={control}
          name="code"
          label="Invite code"
          placeholder="•••• ••••"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          onSubmitEditing={submitForm}
          style={styles.code}
        />
      </FormBody>
      <ActionBar
        error={verification.error}
        primary={
          <Button
            label="Continue"
            trailingIcon="arrow-right"
            isLoading={verification.isPending}
            onPress={submitForm}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 68,
    fontFamily: fontFamilies.bold,
    fontSize: 26,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
