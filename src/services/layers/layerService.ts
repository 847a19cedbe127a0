import { fetchLayers } from '../../api/layers';
import { replaceLayers } from '../../database/repositories/layers';
import type { ServiceContext } from '../serviceContext';

export class LayerService {
  constructor(private readonly context: ServiceContext) {}

  async pullLayers(projectId: string): Promise<void> {
    const { api, database, changes } = this.context;
    const layers = await fetchLayers(api, projectId);
    await database.runTransaction((transaction) => replaceLayers(transaction, projectId, layers));
    changes.notifyListeners('layers');
  }

  async recoverAfterRestart(): Promise<void> {}
}
