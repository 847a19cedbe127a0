import type { UseQueryResult } from '@tanstack/react-query';

import { fetchLayers } from '../../../../api/layers';
import type { Layer } from '../../../../api/types';
import { useAdminQuery } from '../../hooks/useAdminQuery';

export function useServerLayers(): UseQueryResult<Layer[]> {
  return useAdminQuery({ queryKey: ['layers'], fetchData: fetchLayers });
}
