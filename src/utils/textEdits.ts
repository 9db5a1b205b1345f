import { findLargestIndex } from './binarySearch';

/** Returns the part of `previousText` that one edit deleted or replaced, with its index. */
export function findRemovedSpan(
  previousText: string,
  nextText: string,
): { index: number; text: string } {
  // A loop over 100,000 characters would be too slow on Hermes for every keystroke.
  const maxLength = Math.min(previousText.length, nextText.length);
  const index = findLargestIndex(
    maxLength,
    (length) => previousText.slice(0, length) === nextText.slice(0, length),
  );
  const suffixLength = findLargestIndex(
    maxLength - index,
    (length) => previousText.slice(-length) === nextText.slice(-length),
  );
  return { index, text: previousText.slice(index, previousText.length - suffixLength) };
}
