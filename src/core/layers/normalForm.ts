// Reads the server's normal form: compact ASCII GeoJSON with one feature on each line.
// A single feature can be the whole file, so its coordinates are parsed in slices.
import type { ShapeKind } from '../map/shapes';
import { MICRODEGREES_PER_DEGREE, PART_KINDS } from './layerIndex';
import { scaleProgress, type SteppedTask } from './steppedTask';

const SLICE_LENGTH = 65_536;
const GEOMETRY_START_PATTERN =
  /^\{"type":"Feature","geometry":\{"type":"(?:Multi)?(\w+)","coordinates":(\[+)/;
const PROPERTIES_KEY = '},"properties":';
const POSITION_SEPARATOR = '],[';
const PATH_SEPARATOR = ']],[[';

const PART_FORMATS: Record<string, { kind: ShapeKind; separator: string } | undefined> = {
  Point: { kind: 'point', separator: POSITION_SEPARATOR },
  LineString: { kind: 'line', separator: PATH_SEPARATOR },
  Polygon: { kind: 'polygon', separator: ']]],[[[' },
};

/** The arrays of `LayerIndex` that come directly from the file. */
export interface ParsedLayer {
  coordinates: number[];
  pathStarts: number[];
  partStarts: number[];
  featureStarts: number[];
  propertyRanges: number[];
  partKinds: number[];
}

export type FeatureProperties = Record<string, unknown>;

function* decodeText(bytes: Uint8Array): SteppedTask<string> {
  const decoder = new TextDecoder();
  const slices: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += SLICE_LENGTH) {
    slices.push(decoder.decode(bytes.subarray(offset, offset + SLICE_LENGTH)));
    yield offset / bytes.length;
  }
  return slices.join('');
}

/** Splits `x,y],[x,y],[x,y` between positions, into slices of about SLICE_LENGTH characters. */
function slicePath(pathText: string): string[] {
  const slices: string[] = [];
  let start = 0;
  let end = pathText.indexOf(POSITION_SEPARATOR, SLICE_LENGTH);
  while (end !== -1) {
    slices.push(pathText.slice(start, end));
    start = end + POSITION_SEPARATOR.length;
    end = pathText.indexOf(POSITION_SEPARATOR, start + SLICE_LENGTH);
  }
  slices.push(pathText.slice(start));
  return slices;
}

function appendPositions(coordinates: number[], pathSlice: string): void {
  const positions = JSON.parse(`[[${pathSlice}]]`) as [number, number][];
  for (const position of positions) {
    coordinates.push(
      Math.round(position[0] * MICRODEGREES_PER_DEGREE),
      Math.round(position[1] * MICRODEGREES_PER_DEGREE),
    );
  }
}

function splitFeature(line: string): { kind: ShapeKind; partTexts: string[]; geometryEnd: number } {
  const [prefix = '', type = '', brackets = ''] = GEOMETRY_START_PATTERN.exec(line) ?? [];
  const format = PART_FORMATS[type];
  if (!format) {
    throw new Error(`feature is not in normal form: line=${line.slice(0, 100)}`);
  }
  const geometryEnd = line.indexOf(PROPERTIES_KEY);
  const coordinatesText = line.slice(prefix.length, geometryEnd - brackets.length);
  return { kind: format.kind, partTexts: coordinatesText.split(format.separator), geometryEnd };
}

function* parseFeatures(text: string): SteppedTask<ParsedLayer> {
  const coordinates: number[] = [];
  const partKinds: number[] = [];
  const propertyRanges: number[] = [];
  const [pathStarts, partStarts, featureStarts] = [[0], [0], [0]];
  const footerStart = text.lastIndexOf('\n]}');

  let lineStart = text.indexOf('\n') + 1;
  while (lineStart < footerStart) {
    const line = text.slice(lineStart, text.indexOf('\n', lineStart));
    const { kind, partTexts, geometryEnd } = splitFeature(line);
    let parsedLength = lineStart;
    for (const partText of partTexts) {
      for (const pathText of partText.split(PATH_SEPARATOR)) {
        for (const pathSlice of slicePath(pathText)) {
          appendPositions(coordinates, pathSlice);
          parsedLength += pathSlice.length;
          yield parsedLength / text.length;
        }
        pathStarts.push(coordinates.length / 2);
      }
      partStarts.push(pathStarts.length - 1);
      partKinds.push(PART_KINDS.indexOf(kind));
    }
    featureStarts.push(partKinds.length);
    propertyRanges.push(
      lineStart + geometryEnd + PROPERTIES_KEY.length,
      lineStart + line.lastIndexOf('}'),
    );
    lineStart += line.length + 1;
  }
  return { coordinates, pathStarts, partStarts, featureStarts, propertyRanges, partKinds };
}

export function* parseNormalForm(bytes: Uint8Array): SteppedTask<ParsedLayer> {
  const text = yield* scaleProgress(decodeText(bytes), 0, 0.3);
  return yield* scaleProgress(parseFeatures(text), 0.3, 1);
}

/** Parses the bytes of one entry of `propertyRanges`, which may end with the feature's `id`. */
export function parseProperties(bytes: Uint8Array): FeatureProperties {
  const json = `{"properties":${new TextDecoder().decode(bytes)}}`;
  return (JSON.parse(json) as { properties: FeatureProperties }).properties;
}
