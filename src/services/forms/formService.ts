import { fetchForms } from '../../api/forms';
import type { Form } from '../../api/types';
import { listForms, saveCurrentForms } from '../../database/repositories/forms';
import type { ServiceContext } from '../serviceContext';

export class FormService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the project's downloaded forms, published or not. */
  listForms(projectId: string): Promise<Form[]> {
    return listForms(this.context.database.executor, projectId);
  }

  async pullForms(projectId: string): Promise<void> {
    const { api, database, changes } = this.context;
    const forms = await fetchForms(api, projectId);
    await database.runTransaction((transaction) => saveCurrentForms(transaction, forms));
    changes.notifyListeners('forms');
  }
}
