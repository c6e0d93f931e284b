import * as Speech from 'expo-speech';
import type { Voice } from '@/lib/readout/voices';

/** A slow Android engine takes 5 s to start. */
const TIMEOUT_MS = 7000;

export interface VoiceList {
  /** Empty while unknown: not yet listed, timed out, failed, or listed as empty. */
  voices: readonly Voice[];
  /** Asks the engine, once. Settles when it answers or at the timeout; a later answer still counts. */
  load(): Promise<void>;
}

export function createVoiceList(): VoiceList {
  let loading: Promise<void> | undefined;
  const list: VoiceList = {
    voices: [],
    load: () =>
      (loading ??= new Promise((settle) => {
        const timer = setTimeout(settle, TIMEOUT_MS);
        Speech.getAvailableVoicesAsync()
          .then((voices) => (list.voices = voices))
          .catch(() => {})
          .finally(() => {
            clearTimeout(timer);
            settle();
          });
      })),
  };
  return list;
}
