/** Reports the storage key of each change by another window of the app. A phone has none. Returns how to stop. */
export function watchOtherWindows(_report: (key: string | null) => void): () => void {
  return () => {};
}
