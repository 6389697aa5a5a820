export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
