export type Size = { width: number; height: number };

/** Returns the size whose long edge is `maxEdge`, or null for an image that already fits. */
export function limitLongEdge({ width, height }: Size, maxEdge: number): Size | null {
  const scale = maxEdge / Math.max(width, height);
  if (scale >= 1) return null;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
