import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ReviewQuery, searchSurveys } from '../../../api/review';
import type { ReviewPage } from '../../../api/types';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';
import { useAdminQueryPrefix } from '../hooks/useAdminQuery';

export type SurveySearch = UseInfiniteQueryResult<InfiniteData<ReviewPage>>;

/** The pages of received surveys that match `filter`. They reload like a `useServerQuery`. */
export function useSurveySearch(filter: ReviewQuery): SurveySearch {
  const { api } = useUserServices();
  const projectId = useActiveProject().id;
  return useInfiniteQuery({
    queryKey: [...useAdminQueryPrefix(), 'surveySearch', filter],
    queryFn: ({ pageParam }) => searchSurveys(api, projectId, { ...filter, cursor: pageParam }),
    initialPageParam: null as ReviewPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    refetchOnReconnect: true,
    subscribed: useIsFocused(),
  });
}
