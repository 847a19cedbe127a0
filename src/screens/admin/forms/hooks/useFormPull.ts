import type { UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../../../../hooks/useServices';
import { useAdminQuery } from '../../hooks/useAdminQuery';

/** The request that refreshes the downloaded forms, and the layers that they can link. */
export function useFormPull(): UseQueryResult {
  const { formService, layerService } = useUserServices();
  return useAdminQuery({
    queryKey: ['formPull'],
    fetchData: (_api, projectId) =>
      Promise.all([formService.pullForms(projectId), layerService.pullLayers(projectId)]),
  });
}
