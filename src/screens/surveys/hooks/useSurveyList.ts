import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type {
  StatusCounts,
  SurveyScopeFilter,
  SurveySummary,
} from '../../../database/repositories/surveyList';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';

const PAGE_SIZE = 30;

interface SurveyList {
  query: UseQueryResult<SurveySummary[]>;
  loadNextPage: () => void;
}

function useScopeFilter(): SurveyScopeFilter {
  const { user, surveyFilterStore } = useUserServices();
  const scope = useStore(surveyFilterStore, (filters) => filters.scope);
  return { projectId: useActiveProject().id, authorId: scope === 'mine' ? user.id : null };
}

export function useStatusCounts(): StatusCounts | undefined {
  const { surveyService } = useUserServices();
  const filter = useScopeFilter();
  return useLocalQuery<StatusCounts>({
    queryKey: ['statusCounts', filter],
    topics: ['surveys'],
    queryFn: () => surveyService.countSurveysByStatus(filter),
    placeholderData: keepPreviousData,
  }).data;
}

export function useSurveyList(): SurveyList {
  const { surveyService, surveyFilterStore } = useUserServices();
  const { status, search } = useStore(surveyFilterStore);
  const filter = { ...useScopeFilter(), status, search: search ?? '' };
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery<SurveySummary[]>({
    queryKey: ['surveyList', filter, limit],
    topics: ['surveys', 'attachments'],
    queryFn: () => surveyService.listSurveys(filter, limit),
    placeholderData: keepPreviousData,
  });

  useEffect(() => surveyFilterStore.subscribe(() => setLimit(PAGE_SIZE)), [surveyFilterStore]);

  function loadNextPage(): void {
    if (query.data?.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { query, loadNextPage };
}
