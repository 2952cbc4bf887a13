/** Whitespace, control characters, zero-width spaces and unpaired surrogates. */
const SEPARATOR_RUN = /[\s\p{Cc}\p{Cs}\u200B\u2060]+/gu;

/** Returns `text` composed (NFC) and trimmed, with each run of separators as one space. */
export function normalizeText(text: string): string {
  return text.normalize("NFC").replace(SEPARATOR_RUN, " ").trim();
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
