// The server counts code points, while String.length and maxLength count UTF-16 units.
export function countCodePoints(text: string): number {
  return [...text].length;
}

function getCommonPrefixLength(first: string[], second: string[]): number {
  const differenceIndex = first.findIndex((codePoint, index) => codePoint !== second[index]);
  return differenceIndex === -1 ? first.length : differenceIndex;
}

/** Whether a cut at `index` would split an emoji sequence, a flag, or a letter from its accent. */
function isInsideCharacter(codePoints: string[], index: number): boolean {
  const before = codePoints.slice(0, index).join('');
  const after = codePoints[index] ?? '';
  // A flag is a pair of regional indicators.
  const indicatorCount = countCodePoints(/[\u{1f1e6}-\u{1f1ff}]*$/u.exec(before)?.[0] ?? '');
  const continuesCharacter = /\p{M}|\u200d|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]/u.test(
    after,
  );
  return continuesCharacter || before.endsWith('\u200d') || indicatorCount % 2 === 1;
}

/**
 * Returns `nextText` with the edit that produced it from `previousText` shortened to fit
 * `maxLength` code points. Typing in the middle of a full field therefore never removes its end.
 */
export function limitTextEdit(previousText: string, nextText: string, maxLength: number): string {
  const previous = [...previousText];
  const next = [...nextText];
  if (next.length <= maxLength) return nextText;

  const prefixLength = getCommonPrefixLength(previous, next);
  const suffixLength = getCommonPrefixLength(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  const editEndIndex = next.length - suffixLength;
  let cutIndex = Math.max(0, editEndIndex - (next.length - maxLength));
  while (cutIndex > prefixLength && isInsideCharacter(next, cutIndex)) cutIndex -= 1;
  return [...next.slice(0, cutIndex), ...next.slice(editEndIndex)].slice(0, maxLength).join('');
}

/** Returns the first letter or digit of up to `maxCount` words. */
export function getInitials(text: string, maxCount: number): string {
  const initials = text.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, maxCount).join('').toUpperCase();
}

/** Replaces each run of blank lines with one. */
export function collapseBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}

/** Joins the lines beyond `maxLineCount` to the last line with spaces, so that no word is lost. */
export function limitLineCount(text: string, maxLineCount: number): string {
  const lines = text.split('\n');
  if (lines.length <= maxLineCount) return text;
  const lastLine = lines
    .slice(maxLineCount - 1)
    .filter(Boolean)
    .join(' ');
  return [...lines.slice(0, maxLineCount - 1), lastLine].join('\n');
}

// What PostgreSQL's unaccent converts and Unicode decomposition does not.
const ASCII_EQUIVALENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Approximates the server's normalization, for searching logs that are only on the phone. */
export function normalizeSearchText(text: string): string {
  const unaccented = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return unaccented.replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

type TextSegment = { text: string; isLink: boolean };

// A link may hold balanced parentheses, and does not end with the sentence's punctuation.
const LINK_PATTERN =
  /(https?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"]|\([^\s<>()]*\)))/i;

export function splitLinks(text: string): TextSegment[] {
  // String.split puts the captured links at the odd indexes.
  return text.split(LINK_PATTERN).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}

// Chinese, Japanese and Korean characters are twice as wide as Latin ones.
const WIDE_CHARACTER = /[\u2e80-\ud7a3\uff01-\uff60]/;

/** Shortens `text` to the width of `maxWidth` Latin letters plus an ellipsis, at a word's end. */
export function truncateAtWord(text: string, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += WIDE_CHARACTER.test(character) ? 2 : 1;
    if (width > maxWidth) return `${prefix.replace(/[.,;:]?\s+\S{0,20}$/, '')}…`;
    prefix += character;
  }
  return text;
}
