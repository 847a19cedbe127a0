import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect } from 'react';
import { Controller } from 'react-hook-form';

import { createInvite } from '../../../api/invites';
import type { InviteCreate, Role } from '../../../api/types';
import { ActionBar, FormBody, Screen, StackHeader } from '../../../components/layout';
import {
  Button,
  ControlledTextField,
  DateField,
  LabelledField,
  RadioRow,
} from '../../../components/ui';
import { createInviteSchema } from '../../../core/admin/inviteSchema';
import { formatIsoDate } from '../../../core/formatting/dates';
import { ROLE_LABELS } from '../../../core/formatting/text';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useToday } from '../hooks/useToday';

const DEFAULT_ROLE: Role = 'surveyor';
const DEFAULT_VALIDITY_DAYS = 7;
const DEFAULT_MAX_USES: Record<Role, string> = { surveyor: '20', admin: '1' };

const ROLE_OPTIONS: { role: Role; detail: string }[] = [
  { role: 'surveyor', detail: 'Fills in surveys and sees the team’s work' },
  { role: 'admin', detail: 'Also manages forms, people and exports' },
];

export function NewInviteScreen(): ReactElement {
  const navigation = useNavigation();
  const { api } = useUserServices();
  const project = useActiveProject();
  const today = useToday();
  const creation = useMutation({
    mutationFn: (values: InviteCreate) => createInvite(api, project.id, values),
  });
  const { control, getValues, setValue, submitForm } = useValidatedForm({
    schema: createInviteSchema(today),
    defaultValues: {
      role: DEFAULT_ROLE,
      maxUses: DEFAULT_MAX_USES[DEFAULT_ROLE],
      lastDay: formatIsoDate(addDays(parseISO(today), DEFAULT_VALIDITY_DAYS)),
    },
    mutation: creation,
  });

  const invite = creation.data;
  useEffect(() => {
    if (invite) {
      navigation.dispatch(StackActions.replace('InviteDetail', { invite }));
    }
  }, [invite, navigation]);

  function handleRoleChange(nextRole: Role): void {
    const { role, maxUses } = getValues();
    if (maxUses === DEFAULT_MAX_USES[role]) {
      setValue('maxUses', DEFAULT_MAX_USES[nextRole]);
    }
    setValue('role', nextRole);
  }

  return (
    <Screen>
      <StackHeader title="New invite" subtitle={project.name} exitKind="close" />
      <FormBody>
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <LabelledField label="Role">
              {ROLE_OPTIONS.map(({ role, detail }) => (
                <RadioRow
                  key={role}
                  label={ROLE_LABELS[role]}
                  detail={detail}
                  isSelected={role === field.value}
                  onPress={() => handleRoleChange(role)}
                />
              ))}
            </LabelledField>
          )}
        />
        <ControlledTextField
          control={control}
          name="maxUses"
          label="Maximum uses"
          hint="How many people can join with this code."
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Controller
          control={control}
          name="lastDay"
          render={({ field, fieldState }) => (
            <DateField
              label="Expires"
              hint="The code works until 11:59 pm on this day."
              value={field.value}
              onChange={field.onChange}
              minimumDate={parseISO(today)}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </FormBody>
      <ActionBar
        error={creation.error}
        primary={
          <Button label="Create invite" isLoading={creation.isPending} onPress={submitForm} />
        }
      />
    </Screen>
  );
}
