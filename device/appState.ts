import { AppState } from 'react-native';

/** Reports each time the app comes to the front or leaves it. Returns how to stop. */
export function watchForeground(report: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => report(state === 'active'));
  return () => subscription.remove();
}
