import { uniqBy } from 'es-toolkit/array/uniqBy';

const LINE_BREAK = /[\n\v\r\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[\0\u200b\ufeff]/g;

/** Separators of a list on one line, in order of priority. The fallback is a comma. */
const INLINE_SEPARATORS = ['\t', '•', ';', '|'];
/** A comma inside quotes, brackets or a number such as 1,000 does not end an item. */
const COMMA_SEPARATED_ITEM = /(?:"[^"]*"|“[^”]*”|\([^)]*\)|\d,(?=\d{3}\b)|[^,])+/g;

/** Removed from each item, in this order. */
const ITEM_DECORATIONS = [
  // Word copies its bullets as private-use characters, or as "o" and a tab.
  /^(?:[•◦▪■●○·‣☐□\uf0a7\uf0b7]|o\t)/,
  // A dash directly before a digit is a minus sign.
  /^[-–—*](?![\d.])/,
  /^\[[ xX]?\]/,
  // Leaves the decimal in "1.5 m" and the initial in "E. regnans".
  /^(?:\d{1,3}\.(?!\d)|[a-z]\.\s|[A-Z]\.\t|\(?(?:\d{1,3}|[A-Za-z])\))(?=\s*\S)/,
  /[,;]$/,
];
const QUOTED_ITEM = /^["“](.*)["”]$/;

/** Options with the same key count as duplicates. */
export function getOptionKey(option: string): string {
  return option.trim().normalize().toLowerCase();
}

function splitItems(text: string): string[] {
  if (LINE_BREAK.test(text)) {
    return text.split(LINE_BREAK);
  }
  const separator = INLINE_SEPARATORS.find((candidate) => text.includes(candidate));
  return separator ? text.split(separator) : (text.match(COMMA_SEPARATED_ITEM) ?? []);
}

function cleanItem(item: string): string {
  let text = item.trim();
  for (const decoration of ITEM_DECORATIONS) {
    text = text.replace(decoration, '').trim();
  }
  return text.replace(QUOTED_ITEM, '$1').replace(/\s+/g, ' ').trim();
}

/** Returns the distinct options in a list copied from a document, spreadsheet or message. */
export function parseOptionList(text: string): string[] {
  const items = splitItems(text.replace(INVISIBLE_CHARACTERS, '').trim());
  return uniqBy(items.map(cleanItem).filter(Boolean), getOptionKey);
}

/** Returns `options` without its blank rows, then the `additions` that it lacks. */
export function appendOptions(options: string[], additions: string[]): string[] {
  const filledOptions = options.filter((option) => option.trim() !== '');
  return uniqBy([...filledOptions, ...additions], getOptionKey);
}

/** Returns `options` with the row at `index` set to `text`. Pasted lines or cells become rows. */
export function setOptionText(options: string[], index: number, text: string): string[] {
  const precedingOptions = options.slice(0, index);
  const followingOptions = options.slice(index + 1);
  const trimmedText = text.trim();
  if (LINE_BREAK.test(trimmedText) || trimmedText.includes('\t')) {
    return appendOptions(precedingOptions, [
      ...parseOptionList(text),
      ...followingOptions.filter(Boolean),
    ]);
  }
  return [...precedingOptions, text.split(LINE_BREAK).join(''), ...followingOptions];
}
