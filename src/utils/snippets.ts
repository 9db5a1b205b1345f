import { findLargestIndex } from './binarySearch';
import { normalizeSearchText } from './searchText';
import { collapseWhitespace, truncateText } from './text';

const LEADING_CONTEXT_LENGTH = 30;
const SNIPPET_LENGTH = 160;

export type TextPart = { text: string; isMatch: boolean };

/** Returns the longest prefix length of `text` that normalizes to at most `normalizedLength` characters. */
function findOriginalIndex(text: string, normalizedLength: number): number {
  return findLargestIndex(
    text.length,
    (length) => normalizeSearchText(text.slice(0, length)).length <= normalizedLength,
  );
}

/** Splits `text` into the parts that match one of the normalized `terms` and those between. */
export function splitByMatches(text: string, terms: string[]): TextPart[] {
  const normalizedText = normalizeSearchText(text);
  const isMatched = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    for (
      let index = normalizedText.indexOf(term);
      index !== -1;
      index = normalizedText.indexOf(term, index + 1)
    ) {
      isMatched.fill(true, index, index + term.length);
    }
  }

  const parts: TextPart[] = [];
  let startIndex = 0;
  for (const [index, isMatch] of isMatched.entries()) {
    if (isMatch === isMatched[index + 1]) continue;
    const endIndex = findOriginalIndex(text, index + 1);
    parts.push({ text: text.slice(startIndex, endIndex), isMatch });
    startIndex = endIndex;
  }
  return parts;
}

/** Returns one line of `text` from shortly before its first match, or null without a match. */
export function buildSnippet(text: string, terms: string[]): string | null {
  const line = collapseWhitespace(text);
  const normalizedLine = normalizeSearchText(line);
  const matchIndexes = terms
    .map((term) => normalizedLine.indexOf(term))
    .filter((index) => index !== -1);
  if (matchIndexes.length === 0) return null;

  const matchIndex = findOriginalIndex(line, Math.min(...matchIndexes));
  if (matchIndex <= LEADING_CONTEXT_LENGTH) return truncateText(line, SNIPPET_LENGTH);

  // Drops a word, or half of a surrogate pair, that the cut leaves incomplete.
  const context = line
    .slice(matchIndex - LEADING_CONTEXT_LENGTH, matchIndex)
    .replace(/^\S* |^[\uDC00-\uDFFF]/, '');
  return truncateText(`…${context}${line.slice(matchIndex)}`, SNIPPET_LENGTH);
}
