import * as leaflet from 'leaflet';

import type { LocationFix } from '../../../src/core/geometry/coordinates';
import type { Shape, Vertex } from '../../../src/core/map/shapes';
import type { MapPin, ShapeStyle } from '../../../src/platform/map';
import { fontFamilies, lightPalette } from '../../../src/theme';

const PIN_PATH = 'M15 39C11 31 2 23 2 14a13 13 0 0 1 26 0c0 9-9 17-13 25z';
const SHADOW_STYLE = 'filter:drop-shadow(0 1px 2px rgba(20,29,38,.45))';
const LOCATION_COLOR = lightPalette.tones.info.accent;

/** Faint lines that make a pan visible on empty ground. */
export class GridLines extends leaflet.GridLayer {
  protected override createTile(): HTMLElement {
    const tile = document.createElement('div');
    tile.style.boxShadow = 'inset 1px 1px rgba(135, 148, 163, 0.14)';
    return tile;
  }
}

function toLatLngs(vertices: Vertex[]): leaflet.LatLngTuple[] {
  return vertices.map(({ latitude, longitude }) => [latitude, longitude]);
}

function createSvgIcon(
  width: number,
  height: number,
  anchorY: number,
  body: string,
): leaflet.DivIcon {
  return leaflet.divIcon({
    className: '',
    iconSize: [width, height],
    iconAnchor: [width / 2, anchorY],
    html: `<svg aria-hidden="true" width="${width}" height="${height}" style="${SHADOW_STYLE}">${body}</svg>`,
  });
}

function createPinIcon({ color, badgeText }: MapPin): leaflet.DivIcon {
  if (badgeText === undefined) {
    const pin = `<path d="${PIN_PATH}" fill="${color}" stroke="white" stroke-width="1.5"/>`;
    return createSvgIcon(30, 40, 40, `${pin}<circle cx="15" cy="14" r="4.5" fill="white"/>`);
  }
  const disc = `<circle cx="22" cy="22" r="21" fill="${color}" stroke="white" stroke-width="2"/>`;
  const font = `font-family="${fontFamilies.semibold}" font-size="13"`;
  const text = `<text x="22" y="27" text-anchor="middle" fill="white" ${font}>${badgeText}</text>`;
  return createSvgIcon(44, 44, 22, disc + text);
}

export function createPinLayer(pin: MapPin): leaflet.Marker {
  return leaflet.marker([pin.lat, pin.lon], {
    icon: createPinIcon(pin),
    title: pin.accessibilityLabel,
    autoPanOnFocus: false,
  });
}

export function createShapeLayer(shape: Shape, style: ShapeStyle): leaflet.Layer {
  const outline = toLatLngs(shape.vertices);
  const options = { interactive: false, fillOpacity: 1, weight: style.outlineWidth };
  const pathOptions = { ...options, color: style.strokeColor, smoothFactor: 0 };
  switch (shape.kind) {
    case 'point':
      return leaflet.circle(leaflet.latLngBounds(outline).getCenter(), {
        ...options,
        radius: style.pointRadiusM,
        color: style.pointOutlineColor,
        fillColor: style.strokeColor,
      });
    case 'line':
      return leaflet.polyline(outline, { ...pathOptions, weight: style.lineWidth });
    case 'polygon':
      return leaflet.polygon([outline, ...shape.holes.map(toLatLngs)], {
        ...pathOptions,
        fillColor: style.fillColor,
      });
  }
}

export function createLocationLayers({ lat, lon, accuracyM }: LocationFix): leaflet.Layer[] {
  const halo = `<circle cx="22" cy="22" r="22" fill="${LOCATION_COLOR}" opacity=".22"/>`;
  const dot = `<circle cx="22" cy="22" r="8" fill="${LOCATION_COLOR}" stroke="white" stroke-width="3"/>`;
  const options = { interactive: false, keyboard: false };
  return [
    leaflet.circle([lat, lon], {
      ...options,
      radius: accuracyM ?? 0,
      stroke: false,
      color: LOCATION_COLOR,
    }),
    leaflet.marker([lat, lon], {
      ...options,
      icon: createSvgIcon(44, 44, 22, halo + dot),
      title: 'Your location',
      zIndexOffset: 1000,
    }),
  ];
}
