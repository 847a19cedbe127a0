import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Form } from '../../../api/types';
import { Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { PickerField, QueryContent, StateMessage } from '../../../components/ui';
import { useServerForms } from '../hooks/useProjectResources';
import { OptionSheet } from './OptionSheet';

export interface FormSelection {
  form: Form;
  /** The field that changes `form`. */
  formPicker: ReactElement;
}

interface FormSelectionScreenProps {
  title: string;
  /** Defaults to the project's first published form. */
  initialFormId?: string;
  /** Renders everything below the header, once the project is known to have a form. */
  children: (selection: FormSelection) => ReactNode;
}

/** The frame of a screen that is about one of the project's forms at a time. */
export function FormSelectionScreen({
  title,
  initialFormId,
  children,
}: FormSelectionScreenProps): ReactElement {
  const navigation = useNavigation();
  const formsQuery = useServerForms();
  const [formId, setFormId] = useState(initialFormId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const forms = formsQuery.data ?? [];
  const form =
    forms.find(({ id }) => id === formId) ?? forms.find(({ published }) => published) ?? forms[0];

  if (!form) {
    return (
      <Screen>
        <StackHeader title={title} />
        <ScreenBody>
          <QueryContent query={formsQuery}>
            {() => (
              <StateMessage
                icon="form-select"
                title="No forms yet"
                message="Publish a form first. Its surveys will show here as they arrive."
                action={{
                  label: 'Set up a form',
                  onPress: () => navigation.navigate('ProjectsAndForms'),
                }}
              />
            )}
          </QueryContent>
        </ScreenBody>
      </Screen>
    );
  }

  const formPicker = (
    <PickerField
      label="Form"
      icon="form-select"
      placeholder="Choose a form"
      valueText={form.name}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return (
    <Screen>
      <StackHeader title={title} />
      {children({ form, formPicker })}
      {isSheetOpen && (
        <OptionSheet
          title="Choose a form"
          options={forms.map(({ id, name, published }) => ({
            value: id,
            label: name,
            detail: published ? undefined : 'Unpublished',
          }))}
          value={form.id}
          onChange={setFormId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
