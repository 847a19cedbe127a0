import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { MapNotice } from '../../../components/map/MapNotice';
import type { Action } from '../../../components/ui';
import { formatAccuracy } from '../../../core/formatting/locations';
import { hasAcceptedAccuracy } from '../../../core/surveys/surveyValidation';
import { useAppServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { OPEN_SETTINGS_ACTION } from '../../../platform/systemSettings';
import type { LocationState } from '../../../stores/locationStore';
import { MapChip } from './MapChip';

type LocationProblem = 'denied' | 'blocked' | 'services_off' | 'approximate';

const DENIED_MESSAGE = 'Banksia can’t use your location, so the map shows the project area.';

function getLocationProblem({ status, permission }: LocationState): LocationProblem | null {
  if (status === 'permission_denied') {
    return permission === 'blocked' ? 'blocked' : 'denied';
  }
  if (status === 'services_off') {
    return status;
  }
  return permission === 'approximate' ? permission : null;
}

export function AccuracyChip(): ReactElement {
  const { status, fix } = useStore(useAppServices().locationService.store);
  if (status === 'permission_denied' || status === 'services_off') {
    return <MapChip icon="crosshairs-off" iconColor="warning" label="No location" />;
  }
  if (!fix) {
    return <MapChip icon="crosshairs" iconColor="secondaryText" label="Finding GPS…" />;
  }
  const label = fix.accuracyM === null ? 'Accuracy unknown' : formatAccuracy(fix.accuracyM);
  return hasAcceptedAccuracy(fix) ? (
    <MapChip icon="crosshairs-gps" iconColor="success" label={label} />
  ) : (
    <MapChip icon="crosshairs-question" iconColor="warning" label={label} />
  );
}

export function LocationBanner(): ReactElement | null {
  const showError = useErrorToast();
  const { locationService } = useAppServices();
  const problem = useStore(locationService.store, getLocationProblem);
  const [dismissedProblem, setDismissedProblem] = useState<LocationProblem | null>(null);

  if (problem === null || problem === dismissedProblem) {
    return null;
  }
  const notices: Record<LocationProblem, { message: string; action?: Action }> = {
    denied: {
      message: DENIED_MESSAGE,
      action: {
        label: 'Allow location',
        onPress: () => void locationService.requestPermission().catch(showError),
      },
    },
    blocked: { message: DENIED_MESSAGE, action: OPEN_SETTINGS_ACTION },
    services_off: { message: 'Location is turned off. Turn it on in your phone’s settings.' },
    approximate: {
      message: 'Precise location is off, so your position can be out by a few kilometres.',
      action: OPEN_SETTINGS_ACTION,
    },
  };
  return (
    <MapNotice
      tone="warning"
      {...notices[problem]}
      onDismiss={() => setDismissedProblem(problem)}
    />
  );
}
