import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { getBounds } from '../../../core/geometry/bounds';
import { SITE_ZOOM } from '../../../core/map/camera';
import type { SurveySite } from '../../../core/map/surveyPins';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useAppServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { MapFraming } from './useMapFraming';

interface MapLocation {
  showsUserLocation: boolean;
  recenterMap: () => void;
}

/** Watches the location while the map is focused. A new fix does not re-render the caller. */
export function useMapLocation(sites: SurveySite[] | undefined, framing: MapFraming): MapLocation {
  const showToast = useToast();
  const { extent } = useActiveProject();
  const { locationService } = useAppServices();
  const status = useStore(locationService.store, (state) => state.status);
  const { viewport, hasMoved } = framing.camera;

  useFocusEffect(useCallback(() => locationService.watchLocation(), [locationService]));

  const needsFraming = status === 'tracking' && Boolean(sites && viewport) && !hasMoved;
  const showUserAndSites = useEffectEvent(() => {
    const { fix } = locationService.store.getState();
    if (fix && sites) {
      framing.showBounds(getBounds([fix, ...sites]));
    }
  });
  useEffect(() => {
    if (needsFraming) {
      showUserAndSites();
    }
  }, [needsFraming]);

  function recenterMap(): void {
    const { fix } = locationService.store.getState();
    if (fix) {
      const maxZoom = Math.max(SITE_ZOOM, viewport?.zoom ?? 0);
      framing.showBounds(getBounds([fix]), { maxZoom });
    } else {
      framing.showBounds(extent);
      showToast({ message: 'No GPS position, so this is the project area.' });
    }
  }

  return { showsUserLocation: status === 'searching' || status === 'tracking', recenterMap };
}
