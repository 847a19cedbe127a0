import filenamify from 'filenamify/browser';

// At four UTF-8 bytes each, this leaves 35 bytes of a 255-byte file name for a suffix.
const MAX_STEM_CODE_POINTS = 55;

// expo-file-system does not percent-encode these, and Android refuses them in a file URI.
const URI_RESERVED_PATTERN = /[[\]^]/g;
const HIDDEN_FILE_PREFIX_PATTERN = /^[.\s]+/;

/** Turns a user's text into the part of a file name before its suffix or extension. */
export function sanitizeFileStem(text: string): string {
  // filenamify decomposes accents, and its own truncation can split a surrogate pair.
  const stem = filenamify(text, { replacement: '-', maxLength: Infinity })
    .normalize()
    .replace(URI_RESERVED_PATTERN, '')
    .replace(HIDDEN_FILE_PREFIX_PATTERN, '');
  return Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('').trim() || 'Unnamed';
}
