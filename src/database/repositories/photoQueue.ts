import { eq } from 'drizzle-orm';

import type { Executor } from '../database';
import { queuedPhotos } from '../tables/photoQueue';

export async function hasQueuedPhotos(executor: Executor, surveyId: string): Promise<boolean> {
  return (await executor.$count(queuedPhotos, eq(queuedPhotos.surveyId, surveyId))) > 0;
}
