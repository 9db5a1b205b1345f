/** Appends one file or directory name to `directoryUri`, percent-encoding it. */
export function joinUri(directoryUri: string, name: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${encodeURIComponent(name)}`;
}
