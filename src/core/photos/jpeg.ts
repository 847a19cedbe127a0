import piexif from 'piexifjs';

import type { Location } from '../../api/types';
import { concatBytes } from '../bytes';
import { type PhotoMetadata, splitCaptureTime } from './photoMetadata';

const MARKERS = { start: 0xffd8, end: 0xffd9, jfif: 0xffe0, exif: 0xffe1, lastApplication: 0xffef };
const MARKER_BYTES = 2;
const LENGTH_BYTES = 2;

const UPRIGHT_ORIENTATION = 1;
const OFFSET_TIME_ORIGINAL_TAG = 36881;

// piexifjs predates this Exif 2.31 tag, and throws on a tag that is not in its table.
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL_TAG] = { name: 'OffsetTimeOriginal', type: 'Ascii' };

type TagValues = Record<number, unknown>;

function buildTimeTags(captureTime: string): TagValues {
  const { localTime, offset } = splitCaptureTime(captureTime);
  return {
    [piexif.ExifIFD.ExifVersion]: '0231',
    [piexif.ExifIFD.DateTimeOriginal]: localTime.replaceAll('-', ':').replace('T', ' '),
    ...(offset !== '' && { [OFFSET_TIME_ORIGINAL_TAG]: offset }),
  };
}

function buildGpsTags({ lat, lon, accuracyM }: Location): TagValues {
  const { GPSIFD, GPSHelper } = piexif;
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(lat),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(lon),
    ...(accuracyM !== null && {
      [GPSIFD.GPSHPositioningError]: [Math.round(accuracyM * 100), 100],
    }),
  };
}

/** Returns the start marker followed by an Exif segment. */
function buildHeader({ captureTime, location }: PhotoMetadata): Uint8Array {
  const payload = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: UPRIGHT_ORIENTATION },
    Exif: captureTime === null ? {} : buildTimeTags(captureTime),
    GPS: location === null ? {} : buildGpsTags(location),
  });
  const words = [MARKERS.start, MARKERS.exif, LENGTH_BYTES + payload.length];
  return new Uint8Array([
    ...words.flatMap((word) => [word >> 8, word & 0xff]),
    ...Array.from(payload, (character) => character.charCodeAt(0)),
  ]);
}

function readWord(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(offset);
}

/** Returns the parts after the start marker, without the segments that must come first in a file. */
function listRetainedParts(jpeg: Uint8Array): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let offset = MARKER_BYTES;
  let marker = readWord(jpeg, offset);
  while (marker >= MARKERS.jfif && marker <= MARKERS.lastApplication) {
    const endOffset = offset + MARKER_BYTES + readWord(jpeg, offset + MARKER_BYTES);
    if (marker !== MARKERS.jfif && marker !== MARKERS.exif) {
      parts.push(jpeg.subarray(offset, endOffset));
    }
    offset = endOffset;
    marker = readWord(jpeg, offset);
  }
  return [...parts, jpeg.subarray(offset)];
}

/**
 * Returns an upright `jpeg` with `metadata` as its only EXIF. It splices bytes because
 * `piexif.insert` needs the whole file as a string, which blocks the JS thread for over 100 ms.
 */
export function embedExif(jpeg: Uint8Array, metadata: PhotoMetadata): Uint8Array<ArrayBuffer> {
  return concatBytes([buildHeader(metadata), ...listRetainedParts(jpeg)]);
}

/** Returns whether `bytes` has both the start and the end marker. Padding may follow the latter. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  const endOffset = bytes.lastIndexOf(MARKERS.end & 0xff) - 1;
  return (
    endOffset > 0 &&
    readWord(bytes, 0) === MARKERS.start &&
    readWord(bytes, endOffset) === MARKERS.end
  );
}
