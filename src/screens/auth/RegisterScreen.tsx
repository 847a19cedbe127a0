import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Registration } from '../../api/types';
import { ActionBar, FormBody, Screen, StackHeader } from '../../components/layout';
import { Button, ControlledTextField } from '../../components/ui';
import { registrationSchema } from '../../core/accountSchemas';
import { ROLE_LABELS } from '../../core/formatting/text';
import { useAppServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { VerifiedInvite } from '../../services/account/inviteVerification';
import { EMAIL_PROPS, NEW_PASSWORD_PROPS, NEXT_FIELD_PROPS } from './accountInputProps';
import { FormIntroduction } from './components/FormIntroduction';

export function RegisterScreen({ route }: StaticScreenProps<VerifiedInvite>): ReactElement {
  const invite = route.params;
  const navigation = useNavigation();
  const { accountService } = useAppServices();
  const registration = useMutation({
    mutationFn: (values: Omit<Registration, 'inviteCode'>) =>
      accountService.registerAccount({ ...values, inviteCode: invite.code }),
  });
  const { control, setFocus, submitForm } = useValidatedForm({
    schema: registrationSchema,
    defaultValues: { name: '', email: '', password: '' },
    mutation: registration,
  });

  return (
    <Screen>
      <StackHeader title="Create your account" />
      <FormBody>
        <FormIntroduction
          icon="check-decagram"
          tone="success"
          title={invite.projectName}
          detail={`You’re joining as: ${ROLE_LABELS[invite.role]}`}
        />
        <ControlledTextField
          {...NEXT_FIELD_PROPS}
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          onSubmitEditing={() => setFocus('email')}
        />
        <ControlledTextField
          {...EMAIL_PROPS}
          control={control}
          name="email"
          onSubmitEditing={() => setFocus('password')}
        />
        <ControlledTextField
          {...NEW_PASSWORD_PROPS}
          control={control}
          name="password"
          label="Password"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="text"
          label="I already have an account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </FormBody>
      <ActionBar
        error={registration.error}
        primary={
          <Button label="Create account" isLoading={registration.isPending} onPress={submitForm} />
        }
      />
    </Screen>
  );
}
