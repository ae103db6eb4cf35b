export const MAX_TEXT_CODE_POINTS = 500;

const BLANK_TEXT = /^[\s\u00AD\u200B-\u200F\u2060]*$/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Zero-width characters count as whitespace. */
export function isBlank(text: string): boolean {
  return BLANK_TEXT.test(text);
}

export function isTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_TEXT_CODE_POINTS;
}
