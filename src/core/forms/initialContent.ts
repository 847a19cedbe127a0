// The starting points of a new form. Opening one gives its steps and fields new ids.
import type { Form, FormTemplate } from '../../api/types';
import { type FormContent, getFormContent } from './formContent';
import { addNameSuffix, createStep } from './stepEditing';

export const BLANK_CONTENT: FormContent = {
  name: '',
  steps: [createStep('first')],
  layerIds: [],
  published: true,
};

export function getTemplateContent({ name, steps }: FormTemplate): FormContent {
  return getFormContent({ name, steps, layerIds: [], published: true });
}

export function getCopyContent(form: Form): FormContent {
  return getFormContent({ ...form, name: addNameSuffix(form.name, 'copy'), published: true });
}
