import type { ReactElement } from 'react';

import type { QueuedSurvey } from '../../../database/repositories/outbox';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { IconCaption } from './IconCaption';

interface OtherProjectLabelProps {
  survey: QueuedSurvey;
}

/** Names the survey's project unless it is the active one. */
export function OtherProjectLabel({ survey }: OtherProjectLabelProps): ReactElement | null {
  if (survey.projectId === useActiveProject().id) {
    return null;
  }
  return <IconCaption icon="folder-outline" text={survey.projectName} color="secondaryText" />;
}
