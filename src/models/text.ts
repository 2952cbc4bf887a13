/** Whitespace, control characters, zero-width spaces and unpaired surrogates. */
const SEPARATOR_RUN = /[\s\p{Cc}\p{Cs}\u200B\u2060]+/gu;

/** Direction marks, joiners and fillers have a meaning only next to visible characters. */
const INVISIBLE_TEXT = /^[ \p{Default_Ignorable_Code_Point}]*$/u;

/**
 * Returns `text` composed (NFC) and trimmed, with each run of separators as one space. The result
 * is empty if no character of `text` is visible.
 */
export function normalizeText(text: string): string {
  const normalized = text.normalize("NFC").replace(SEPARATOR_RUN, " ").trim();
  return INVISIBLE_TEXT.test(normalized) ? "" : normalized;
}

/** Counts as SQLite's `length()` does; `String.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Orders results of `Date.toISOString` by time, without parsing them. */
export function compareIsoStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
