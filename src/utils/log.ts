/** Writes to the device's local log. Neither argument may contain diary text or a password. */
export function logWarning(message: string, cause?: unknown): void {
  console.warn(`[Dayfolio] ${message}`, cause ?? '');
}
