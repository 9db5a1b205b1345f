export function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  if (first.length === 0) return second;
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** "412 KB", "48.2 MB" or "1.3 GB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.round(byteCount / 1e3)} KB`;
  return byteCount < 999_950_000
    ? `${(byteCount / 1e6).toFixed(1)} MB`
    : `${(byteCount / 1e9).toFixed(1)} GB`;
}
