import type { BaseMap } from '../platform/map';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

/** The base map that the user last chose. */
export function useBaseMap(): BaseMap {
  const { mapService } = useUserServices();
  const query = useLocalQuery({
    queryKey: ['baseMap'],
    topics: ['preferences'],
    queryFn: () => mapService.getBaseMap(),
  });
  return query.data ?? 'standard';
}
