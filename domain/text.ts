// Plain characters, ASCII and Hangul syllables, are already in NFC and have no accents. Skipping them avoids
// String.normalize, which is a native call on Hermes.
const NON_PLAIN_RUN = /[^\t\n\r -~가-힣]+/g;
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/gu;
const COMBINING_ACCENT = /[\u0300-\u036F]/g;

const MAX_INLINE_LENGTH = 36;

const foldedRuns = new Map<string, string>();
const nameCollator = new Intl.Collator('ko', { numeric: true });

/** Returns NFC text that SQLite stores unchanged: iOS truncates at NUL, and UTF-8 has no unpaired surrogates. */
export function normalizeText(text: string): string {
  if (text.search(NON_PLAIN_RUN) < 0) return text;
  return text.replaceAll('\0', '').replace(UNPAIRED_SURROGATE, '\uFFFD').normalize('NFC');
}

export function hasAtMostCodePoints(text: string, maxCount: number): boolean {
  return text.length <= maxCount || (text.length <= 2 * maxCount && [...text].length <= maxCount);
}

/** Shortens a user's text for use inside a sentence or a secondary line. */
export function truncateText(text: string): string {
  if (hasAtMostCodePoints(text, MAX_INLINE_LENGTH)) return text;
  return `${[...text]
    .slice(0, MAX_INLINE_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

function removeAccents(run: string): string {
  let folded = foldedRuns.get(run);
  if (folded === undefined) {
    folded = run.normalize('NFD').replace(COMBINING_ACCENT, '').normalize('NFC');
    foldedRuns.set(run, folded);
  }
  return folded;
}

/** Removes case and accent differences. Hangul stays in composed syllables. */
export function foldForSearch(text: string): string {
  return text.replace(NON_PLAIN_RUN, removeAccents).toLowerCase();
}

/** Two names with the same key are the same name. Upper-casing first also folds pairs such as ß and ss. */
export function getNameKey(name: string): string {
  return normalizeText(name).trim().toUpperCase().toLowerCase();
}

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Parses `1.5`, `1,5` or `40`. Returns NaN for other text, including the ambiguous `1,000`. */
export function parseDecimal(text: string): number {
  const digits = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(digits) ? Number(digits) : NaN;
}
