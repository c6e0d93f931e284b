import { AppState, type AppStateStatus } from 'react-native';

/** Reports each change of the app's state. Returns how to stop. */
export function watchAppState(report: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', report);
  return () => subscription.remove();
}

/** Reports when the user leaves the app, and comes back. A system prompt, iOS's `inactive`, is not leaving. */
export const watchAbsence = (onLeave: () => void, onReturn: () => void): (() => void) =>
  watchAppState((state) => {
    if (state === 'background') onLeave();
    if (state === 'active') onReturn();
  });
