import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getPinColor } from '../../../components/map/pinColor';
import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { formatCount } from '../../../core/formatting/quantities';
import { formatSiteLabel } from '../../../core/formatting/text';
import { getBounds } from '../../../core/geometry/bounds';
import { MAX_ZOOM } from '../../../core/map/camera';
import {
  findOverlappingSites,
  selectSiteGroups,
  type SiteGroup,
  type SurveySite,
} from '../../../core/map/surveyPins';
import type { MapPin } from '../../../platform/map';
import { lightPalette } from '../../../theme';
import type { MapFraming } from './useMapFraming';

interface SurveyPins {
  pins: MapPin[];
  /** The surveys under the last tap, when their pins cannot be told apart. */
  overlappingSites: SurveySite[];
  handlePinPress: (pinId: string) => void;
  openSurvey: (surveyId: string) => void;
  clearOverlappingSites: () => void;
}

function createPin({ sites, lat, lon }: SiteGroup): MapPin {
  const [{ id, siteLabel, status }] = sites;
  if (sites.length === 1) {
    const statusLabel = SURVEY_STATUS_APPEARANCE[status].label;
    const accessibilityLabel = `${formatSiteLabel(siteLabel)} pin, ${statusLabel}`;
    return { id, lat, lon, color: getPinColor(status), accessibilityLabel };
  }
  return {
    id,
    lat,
    lon,
    color: lightPalette.banner,
    accessibilityLabel: `Group of ${formatCount(sites.length, 'survey')}`,
    badgeText: sites.length < 1000 ? String(sites.length) : `${Math.floor(sites.length / 1000)}k+`,
  };
}

export function useSurveyPins(sites: SurveySite[] | undefined, framing: MapFraming): SurveyPins {
  const navigation = useNavigation();
  const [overlappingSites, setOverlappingSites] = useState<SurveySite[]>([]);
  const { viewport } = framing.camera;
  const groups = useMemo(
    () => (sites && viewport ? selectSiteGroups(sites, viewport) : []),
    [sites, viewport],
  );
  const pins = useMemo(() => groups.map(createPin), [groups]);

  function openSurvey(surveyId: string): void {
    setOverlappingSites([]);
    navigation.navigate('Wizard', { surveyId });
  }

  function handlePinPress(pinId: string): void {
    const group = groups.find((candidate) => candidate.sites[0].id === pinId);
    if (!group || !viewport) {
      return;
    }
    if (group.sites.length > 1 && Math.round(viewport.zoom) < MAX_ZOOM) {
      framing.showBounds(getBounds(group.sites), { maxZoom: MAX_ZOOM });
      return;
    }
    const tappedSites = findOverlappingSites(groups, group, viewport.zoom);
    if (tappedSites.length > 1) {
      setOverlappingSites(tappedSites);
    } else {
      openSurvey(pinId);
    }
  }

  return {
    pins,
    overlappingSites,
    handlePinPress,
    openSurvey,
    clearOverlappingSites: () => setOverlappingSites([]),
  };
}
