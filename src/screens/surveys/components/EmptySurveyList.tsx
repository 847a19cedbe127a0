import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { StateMessage } from '../../../components/ui';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';

export function EmptySurveyList(): ReactElement {
  const { isMember } = useActiveProject();
  const { surveyFilterStore } = useUserServices();
  const { status, search } = useStore(surveyFilterStore);

  if (status !== null || search) {
    return (
      <StateMessage
        isEmbedded
        icon="magnify"
        title="No surveys match"
        message="Try other words, or clear the filters."
        secondaryAction={{
          label: 'Clear filters',
          onPress: () => surveyFilterStore.setState({ status: null, search: null }),
        }}
      />
    );
  }
  if (!isMember) {
    return (
      <StateMessage isEmbedded icon="clipboard-list-outline" title="You have no surveys here" />
    );
  }
  return (
    <StateMessage
      isEmbedded
      icon="clipboard-list-outline"
      title="No surveys yet. Tap New to start."
    />
  );
}
