const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SPACE_GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
/** One comma before exactly three digits is either a decimal or a thousands separator. */
const AMBIGUOUS_PATTERN = /^[-+]?[1-9]\d{0,2},\d{3}$/;

/** Replaces the typographic dashes that keyboards and documents substitute for a minus sign. */
export function normalizeMinusSigns(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

function normalizeNumberText(text: string): string {
  return normalizeMinusSigns(text.normalize('NFKC')).trim();
}

/** Returns the number in `text`, or null if `text` is blank, ambiguous or not a number. */
export function parseNumberInput(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    return null;
  }
  if (DECIMAL_PATTERN.test(normalizedText) || SPACE_GROUPED_PATTERN.test(normalizedText)) {
    return Number(normalizedText.replaceAll(' ', '').replace(',', '.'));
  }
  if (COMMA_GROUPED_PATTERN.test(normalizedText)) {
    return Number(normalizedText.replaceAll(',', ''));
  }
  return null;
}

/** Returns the user's message for a `text` that `parseNumberInput` refuses. */
export function getNumberInputMessage(text: string): string {
  const normalizedText = normalizeNumberText(text);
  if (!AMBIGUOUS_PATTERN.test(normalizedText)) {
    return 'Enter a number, such as 12 or 0.5';
  }
  const integerReading = normalizedText.replace(',', '');
  const decimalReading = Number(normalizedText.replace(',', '.'));
  return `Is that ${integerReading} or ${decimalReading}? Type it without the comma`;
}

export function toggleSign(text: string): string {
  const normalizedText = normalizeNumberText(text);
  const unsignedText = normalizedText.replace(/^[-+]/, '');
  return normalizedText.startsWith('-') ? unsignedText : `-${unsignedText}`;
}
