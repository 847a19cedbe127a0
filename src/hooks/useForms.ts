import type { UseQueryResult } from '@tanstack/react-query';

import type { Form } from '../api/types';
import { useActiveProject } from './useActiveProject';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

/** The active project's downloaded forms, published or not. */
export function useForms(): UseQueryResult<Form[]> {
  const { formService } = useUserServices();
  const projectId = useActiveProject().id;
  return useLocalQuery({
    queryKey: ['forms', projectId],
    topics: ['forms'],
    queryFn: () => formService.listForms(projectId),
  });
}
