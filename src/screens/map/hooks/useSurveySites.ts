import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { SurveySite } from '../../../core/map/surveyPins';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';

/** The project's located surveys. */
export function useSurveySites(): UseQueryResult<SurveySite[]> {
  const { mapService } = useUserServices();
  const projectId = useActiveProject().id;
  return useLocalQuery({
    queryKey: ['surveySites', projectId],
    topics: ['surveys'],
    queryFn: () => mapService.listSurveySites(projectId),
    // Otherwise each autosave in the wizard would reload every site.
    enabled: useIsFocused(),
    // Comparing thousands of sites costs more than replacing them.
    structuralSharing: false,
  });
}
