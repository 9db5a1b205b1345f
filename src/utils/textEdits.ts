/** Uses binary search: a loop over 100,000 characters is too slow on Hermes for every keystroke. */
function getCommonPrefixLength(first: string, second: string): number {
  let low = 0;
  let high = Math.min(first.length, second.length);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (first.slice(low, middle) === second.slice(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** True if the edit deleted or replaced more than `characterCount` characters of `previousText`. */
export function removesMoreThan(
  characterCount: number,
  previousText: string,
  nextText: string,
): boolean {
  const editIndex = getCommonPrefixLength(previousText, nextText);
  return !nextText.slice(editIndex).endsWith(previousText.slice(editIndex + characterCount));
}
