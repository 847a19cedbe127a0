import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProjectOverview } from '../../../api/types';
import { Notice } from '../../../components/ui';

interface SetupPromptProps {
  overview: ProjectOverview;
}

/** The next step for a project that is not yet ready for surveyors. */
export function SetupPrompt({ overview }: SetupPromptProps): ReactElement | null {
  const navigation = useNavigation();
  if (overview.surveyCount > 0) {
    return null;
  }
  if (overview.publishedFormCount === 0) {
    return (
      <Notice
        tone="info"
        title="Start with a form"
        message="Surveyors need one before they head out. A template is the quickest way."
        action={{ label: 'Set up a form', onPress: () => navigation.navigate('ProjectsAndForms') }}
      />
    );
  }
  if (overview.surveyorCount === 0 && overview.activeInviteCount === 0) {
    return (
      <Notice
        tone="info"
        title="Now invite your crew"
        message="Everyone can join by scanning the same code."
        action={{ label: 'Invite surveyors', onPress: () => navigation.navigate('NewInvite') }}
      />
    );
  }
  return null;
}
