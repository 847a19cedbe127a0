import { z } from 'zod/v3';

import type { SurveySite } from '../../core/map/surveyPins';
import { getPreference, setPreference } from '../../database/repositories/preferences';
import { listSurveySites } from '../../database/repositories/surveySites';
import type { BaseMap } from '../../platform/map';
import type { ServiceContext } from '../serviceContext';

const BASE_MAP_KEY = 'baseMap';

const baseMapSchema = z.enum(['standard', 'satellite', 'none']).catch('standard');

export class MapService {
  constructor(private readonly context: ServiceContext) {}

  listSurveySites(projectId: string): Promise<SurveySite[]> {
    return listSurveySites(this.context.database.executor, projectId);
  }

  async getBaseMap(): Promise<BaseMap> {
    return baseMapSchema.parse(await getPreference(this.context.database.executor, BASE_MAP_KEY));
  }

  async saveBaseMap(baseMap: BaseMap): Promise<void> {
    await setPreference(this.context.database.executor, BASE_MAP_KEY, baseMap);
    this.context.changes.notifyListeners('preferences');
  }
}
