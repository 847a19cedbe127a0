import type { ReactElement } from 'react';

import { getBounds } from '../../core/geometry/bounds';
import type { Coordinates } from '../../core/geometry/coordinates';
import type { LocalSurveyStatus } from '../../core/surveys/survey';
import { useLayers } from '../../hooks/useLayers';
import { getPinColor } from './pinColor';
import { StaticMap } from './StaticMap';

interface SiteMapProps {
  location: Coordinates;
  status: LocalSurveyStatus;
  height: number;
}

/** A static map of one survey's site. */
export function SiteMap({ location, status, height }: SiteMapProps): ReactElement {
  const layers = useLayers().data;
  const { lat, lon } = location;
  const pin = { id: 'site', lat, lon, color: getPinColor(status), accessibilityLabel: 'Site pin' };
  return <StaticMap bounds={getBounds([location])} height={height} layers={layers} pins={[pin]} />;
}
