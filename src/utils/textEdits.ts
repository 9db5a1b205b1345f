import { findLargestIndex } from './binarySearch';

/** True if the edit deleted or replaced more than `characterCount` characters of `previousText`. */
export function removesMoreThan(
  characterCount: number,
  previousText: string,
  nextText: string,
): boolean {
  // A loop over 100,000 characters would be too slow on Hermes for every keystroke.
  const editIndex = findLargestIndex(
    previousText.length,
    (length) => previousText.slice(0, length) === nextText.slice(0, length),
  );
  return !nextText.slice(editIndex).endsWith(previousText.slice(editIndex + characterCount));
}
