import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { SurveySite } from '../../core/map/surveyPins';
import type { Executor } from '../database';
import { surveys } from '../tables/surveys';

/** Returns the project's located surveys. */
export async function listSurveySites(
  executor: Executor,
  projectId: string,
): Promise<SurveySite[]> {
  const { id, siteLabel, authorName, status, lat, lon } = surveys;
  // One JSON value is parsed natively. The query builder maps each cell in JavaScript.
  const sitesJson = sql<string>`json_group_array(json_object(
    'id', ${id}, 'siteLabel', ${siteLabel}, 'authorName', ${authorName},
    'status', ${status}, 'lat', ${lat}, 'lon', ${lon}))`;
  const [row] = await executor
    .select({ sitesJson })
    .from(surveys)
    .where(and(eq(surveys.projectId, projectId), isNotNull(lat)));
  return JSON.parse(row?.sitesJson ?? '[]') as SurveySite[];
}
