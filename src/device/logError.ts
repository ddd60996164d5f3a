/** Writes to the device log only. Nothing is sent anywhere. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
