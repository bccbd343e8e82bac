/** Writes a failure that the user cannot act on to the device log. Nothing leaves the device. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}
