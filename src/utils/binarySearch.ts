/** Returns the largest index up to `maxIndex` for which `holdsAt` is true. It must hold up to there. */
export function findLargestIndex(maxIndex: number, holdsAt: (index: number) => boolean): number {
  let low = 0;
  let high = maxIndex;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (holdsAt(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
