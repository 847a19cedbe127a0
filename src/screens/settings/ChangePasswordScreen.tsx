import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { changePassword } from '../../api/accounts';
import type { PasswordChange } from '../../api/types';
import { ActionBar, FormBody, Screen, StackHeader } from '../../components/layout';
import { Button, ControlledTextField } from '../../components/ui';
import { passwordChangeSchema } from '../../core/accountSchemas';
import { useUserServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { NEW_PASSWORD_PROPS, NEXT_FIELD_PROPS } from '../auth/accountInputProps';
import { FormIntroduction } from '../auth/components/FormIntroduction';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const { api, user } = useUserServices();
  const change = useMutation({
    mutationFn: (values: PasswordChange) => changePassword(api, values),
    onSuccess() {
      showToast({ message: 'Your password has been changed.' });
      // A slow request can finish after the user has left.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const { control, setFocus, submitForm } = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutation: change,
  });

  return (
    <Screen>
      <StackHeader title="Change password" />
      <FormBody>
        <FormIntroduction
          icon="lock-outline"
          title={user.email}
          detail="This needs a connection, and signs you out on your other phones."
        />
        <ControlledTextField
          {...NEXT_FIELD_PROPS}
          control={control}
          name="currentPassword"
          label="Current password"
          isPassword
          autoComplete="current-password"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <ControlledTextField
          {...NEW_PASSWORD_PROPS}
          control={control}
          name="newPassword"
          label="New password"
          onSubmitEditing={submitForm}
        />
      </FormBody>
      <ActionBar
        error={change.error}
        primary={<Button label="Save password" isLoading={change.isPending} onPress={submitForm} />}
      />
    </Screen>
  );
}
