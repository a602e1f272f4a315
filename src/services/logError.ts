/** For a failure that the user cannot act on and that must not interrupt `operationName`. */
export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed: ${String(error)}`);
}
