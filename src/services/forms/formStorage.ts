import { fetchForms } from '../../api/forms';
import type { Form } from '../../api/types';
import { saveCurrentForms } from '../../database/repositories/forms';
import type { ServiceContext } from '../serviceContext';

export async function storeForms(context: ServiceContext, forms: Form[]): Promise<void> {
  await context.database.runTransaction((transaction) => saveCurrentForms(transaction, forms));
  context.changes.notifyListeners('forms');
}

export async function downloadForms(context: ServiceContext, projectId: string): Promise<Form[]> {
  const forms = await fetchForms(context.api, projectId);
  await storeForms(context, forms);
  return forms;
}
