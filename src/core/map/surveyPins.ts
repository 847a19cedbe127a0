import { type Coordinates, getDistanceM } from '../geometry/coordinates';
import type { LocalSurveyStatus } from '../surveys/survey';
import {
  type Camera,
  createViewport,
  getDegreesPerPoint,
  getLatitudeScale,
  getMetresPerPoint,
  type Viewport,
} from './camera';

export const MAX_UNCLUSTERED_PINS = 60;
/** These three are in screen points. */
const CLUSTER_CELL_SIZE = 96;
const PIN_HEIGHT = 40;
const OVERLAP_DISTANCE = 6;

export interface SurveySite extends Coordinates {
  id: string;
  siteLabel: string;
  authorName: string;
  status: LocalSurveyStatus;
}

/** One marker: a single survey, or a cluster at the mean position of its surveys. */
export interface SiteGroup extends Coordinates {
  sites: [SurveySite, ...SurveySite[]];
}

/**
 * Groups `sites` by a grid of geographic coordinates, so that a pan keeps the groups. One pass
 * needs no index, which would have to be rebuilt each time a survey changes.
 */
function clusterSites(sites: SurveySite[], { center, zoom }: Camera): SiteGroup[] {
  const cellWidth = CLUSTER_CELL_SIZE * getDegreesPerPoint(Math.round(zoom));
  const cellHeight = cellWidth / getLatitudeScale(Math.round(center.lat));
  const columnCount = Math.ceil(360 / cellWidth);
  const cells = new Map<number, { sites: SiteGroup['sites']; latSum: number; lonSum: number }>();
  for (const site of sites) {
    const { lat, lon } = site;
    const cellKey = Math.floor(lat / cellHeight) * columnCount + Math.floor(lon / cellWidth);
    const cell = cells.get(cellKey);
    if (cell) {
      cell.sites.push(site);
      cell.latSum += lat;
      cell.lonSum += lon;
    } else {
      cells.set(cellKey, { sites: [site], latSum: lat, lonSum: lon });
    }
  }
  return [...cells.values()].map((cell) => ({
    sites: cell.sites,
    lat: cell.latSum / cell.sites.length,
    lon: cell.lonSum / cell.sites.length,
  }));
}

/** Returns the markers in view. They are clustered only when there are many. */
export function selectSiteGroups(sites: SurveySite[], viewport: Viewport): SiteGroup[] {
  const [west, south, east, north] = createViewport(viewport, {
    width: viewport.width + 2 * PIN_HEIGHT,
    height: viewport.height + 2 * PIN_HEIGHT,
  }).bounds;
  const visibleSites = sites.filter(
    ({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
  return visibleSites.length > MAX_UNCLUSTERED_PINS
    ? clusterSites(visibleSites, viewport)
    : visibleSites.map((site) => ({ sites: [site], lat: site.lat, lon: site.lon }));
}

/** Returns the sites whose markers hide each other at `position`. */
export function findOverlappingSites(
  groups: SiteGroup[],
  position: Coordinates,
  zoom: number,
): SurveySite[] {
  const radiusM = OVERLAP_DISTANCE * getMetresPerPoint({ center: position, zoom });
  return groups
    .filter((group) => getDistanceM(position, group) <= radiusM)
    .flatMap((group) => group.sites);
}
