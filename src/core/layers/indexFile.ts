// The stored form of a LayerIndex: a header of 32-bit integers (the format version, then the byte
// length of each section), followed by the sections in the order of SECTION_NAMES.
import { sum } from 'es-toolkit/math/sum';
import Flatbush from 'flatbush';

import { concatBytes } from '../bytes';
import type { LayerIndex } from './layerIndex';

/** Increase it on any change to the sections. An index of another version is rebuilt on opening. */
const FORMAT_VERSION = 1;

const SECTION_NAMES = [
  'coordinates',
  'splitVertices',
  'splitDeviations',
  'pathStarts',
  'partStarts',
  'featureStarts',
  'propertyRanges',
  'partKinds',
  'partSizes',
  'partsByRank',
  'rankTree',
  'runs',
  'runTree',
] as const satisfies (keyof LayerIndex)[];

const HEADER_BYTES = (1 + SECTION_NAMES.length) * Int32Array.BYTES_PER_ELEMENT;

/** Resolves to a view of the whole of a new buffer. */
type ByteRangeReader = (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;

export function encodeIndexFile(index: LayerIndex): Uint8Array<ArrayBuffer> {
  const sections = SECTION_NAMES.map((name) => {
    const section = index[name];
    return new Uint8Array(section instanceof Flatbush ? section.data : section.buffer);
  });
  const lengths = sections.map((section) => section.length);
  const header = new Uint8Array(Int32Array.of(FORMAT_VERSION, ...lengths).buffer);

  return concatBytes([header, ...sections]);
}

/** Returns null when the file is truncated or has another format version. */
export async function readIndexFile(
  fileBytes: number,
  readByteRange: ByteRangeReader,
): Promise<LayerIndex | null> {
  if (fileBytes < HEADER_BYTES) {
    return null;
  }
  const [version, ...lengths] = new Int32Array((await readByteRange(0, HEADER_BYTES)).buffer);
  if (version !== FORMAT_VERSION || HEADER_BYTES + sum(lengths) !== fileBytes) {
    return null;
  }

  async function readSection(name: keyof LayerIndex): Promise<ArrayBuffer> {
    const sectionIndex = SECTION_NAMES.indexOf(name);
    const offset = HEADER_BYTES + sum(lengths.slice(0, sectionIndex));
    return (await readByteRange(offset, lengths[sectionIndex] ?? 0)).buffer;
  }

  return {
    coordinates: new Int32Array(await readSection('coordinates')),
    splitVertices: new Int32Array(await readSection('splitVertices')),
    splitDeviations: new Int32Array(await readSection('splitDeviations')),
    pathStarts: new Int32Array(await readSection('pathStarts')),
    partStarts: new Int32Array(await readSection('partStarts')),
    featureStarts: new Int32Array(await readSection('featureStarts')),
    propertyRanges: new Int32Array(await readSection('propertyRanges')),
    partKinds: new Int32Array(await readSection('partKinds')),
    partSizes: new Int32Array(await readSection('partSizes')),
    partsByRank: new Int32Array(await readSection('partsByRank')),
    rankTree: Flatbush.from(await readSection('rankTree')),
    runs: new Int32Array(await readSection('runs')),
    runTree: Flatbush.from(await readSection('runTree')),
  };
}
