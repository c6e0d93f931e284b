export function watchOtherWindows(report: (key: string | null) => void): () => void {
  const listener = ({ key }: StorageEvent): void => report(key);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
