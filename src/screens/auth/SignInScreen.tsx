import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Credentials } from '../../api/types';
import { ActionBar, FormBody, Screen, StackHeader } from '../../components/layout';
import { Button, ControlledTextField, Notice } from '../../components/ui';
import { credentialsSchema } from '../../core/accountSchemas';
import { useAppServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { EMAIL_PROPS } from './accountInputProps';
import { FormIntroduction } from './components/FormIntroduction';

export function SignInScreen(): ReactElement {
  const { accountService } = useAppServices();
  const lastEmail = useStore(accountService.store, ({ session }) =>
    session.status === 'signed_out' ? session.lastEmail : null,
  );
  const signIn = useMutation({
    mutationFn: (credentials: Credentials) => accountService.signIn(credentials),
  });
  const { control, setFocus, submitForm } = useValidatedForm({
    schema: credentialsSchema,
    defaultValues: { email: lastEmail ?? '', password: '' },
    mutation: signIn,
  });

  return (
    <Screen>
      <StackHeader title="Sign in" />
      <FormBody>
        {lastEmail === null ? (
          <FormIntroduction
            icon="account-outline"
            title="Welcome back"
            detail="Use the email and password that you registered with."
          />
        ) : (
          <FormIntroduction
            icon="shield-check-outline"
            title="Your session has ended"
            detail="Your work is safe on this phone. Sign in to keep syncing."
          />
        )}
        <ControlledTextField
          {...EMAIL_PROPS}
          control={control}
          name="email"
          onSubmitEditing={() => setFocus('password')}
        />
        <ControlledTextField
          control={control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Notice
          tone="info"
          icon="lifebuoy"
          title="Forgotten your password?"
          message="Ask your coordinator to have it reset. The surveys on this phone stay as they are."
        />
      </FormBody>
      <ActionBar
        error={signIn.error}
        primary={<Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />}
      />
    </Screen>
  );
}
