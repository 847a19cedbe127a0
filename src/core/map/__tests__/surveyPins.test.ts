import { range } from 'es-toolkit/math/range';

import { createViewport } from '../camera';
import { findOverlappingSites, MAX_UNCLUSTERED_PINS, selectSiteGroups } from '../surveyPins';

const CENTER = { lat: -35.7, lon: 150.2 };
const VIEWPORT = createViewport({ center: CENTER, zoom: 12 }, { width: 390, height: 760 });

function buildSites(count, { lat, lon } = CENTER) {
  return range(count).map((step) => ({ id: `${lat}:${step}`, lat, lon: lon + step * 1e-4 }));
}

describe('selectSiteGroups', () => {
  it('gives each site its own pin while few are in view', () => {
    const sites = [...buildSites(MAX_UNCLUSTERED_PINS), ...buildSites(500, { lat: -33, lon: 151 })];

    expect(selectSiteGroups(sites, VIEWPORT)).toHaveLength(MAX_UNCLUSTERED_PINS);
  });

  it('clusters when many sites are in view', () => {
    expect(selectSiteGroups(buildSites(500), VIEWPORT).length).toBeLessThan(5);
  });

  it('puts each site in exactly one cluster', () => {
    const sites = buildSites(500);

    expect(selectSiteGroups(sites, VIEWPORT).flatMap((group) => group.sites)).toEqual(sites);
  });
});

it('finds the sites at identical coordinates, but not their neighbour', () => {
  const [site, neighbour] = buildSites(2);
  const duplicate = { ...site, id: 'duplicate' };
  const groups = selectSiteGroups([site, neighbour, duplicate], VIEWPORT);

  expect(findOverlappingSites(groups, site, 18)).toEqual([site, duplicate]);
});
