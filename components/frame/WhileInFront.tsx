import { useFocusEffect } from 'expo-router';

/** Runs an effect while its tab is in front. The hook redraws its caller at each navigation, so no screen calls it. */
export function WhileInFront({ run }: { run: Parameters<typeof useFocusEffect>[0] }): null {
  useFocusEffect(run);
  return null;
}
