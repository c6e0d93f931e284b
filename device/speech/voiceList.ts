import * as Speech from 'expo-speech';
import type { Voice } from '@/lib/readout/voices';

/** A slow Android engine takes 5 s to start. */
const TIMEOUT_MS = 7000;

export interface VoiceList {
  /** Empty while unknown: not yet listed, timed out, failed, or listed as empty. */
  voices: readonly Voice[];
  /** Asks the engine, once. Settles when it answers or at the timeout; a later answer still counts. */
  load(): Promise<void>;
  /** Asks again, if it has been asked before. Nothing waits for this answer. */
  refresh(): void;
}

export function createVoiceList(): VoiceList {
  let loading: Promise<void> | undefined;
  let asking = false;

  async function ask(): Promise<void> {
    asking = true;
    list.voices = await Speech.getAvailableVoicesAsync().catch(() => list.voices);
    asking = false;
  }

  const list: VoiceList = {
    voices: [],
    load: () =>
      (loading ??= new Promise((settle) => {
        const timer = setTimeout(settle, TIMEOUT_MS);
        void ask().then(() => {
          clearTimeout(timer);
          settle();
        });
      })),
    refresh() {
      // A second call would orphan one that is still open.
      if (loading && !asking) void ask();
    },
  };
  return list;
}
