/** Every handled error ends here, in the device's own log. Nothing is sent anywhere. */
export function logFailure(task: string, error: unknown): void {
  console.warn(`SaySum could not ${task}:`, error);
}

/** A rejection handler that logs the error and gives `fallback` in its place. */
export const orLog =
  <T>(task: string, fallback: T) =>
  (error: unknown): T => {
    logFailure(task, error);
    return fallback;
  };
