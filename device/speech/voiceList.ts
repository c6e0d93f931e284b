import * as Speech from 'expo-speech';
import { orLog } from '@/device/log';
import type { Voice } from '@/lib/readout/voices';
import { finishesWithin } from '@/lib/wait';
import { Platform } from 'react-native';

/**
 * Android queues what it is sent while it starts, out of reach of stop(), and a slow engine takes
 * 5 s. Its list arrives once it has started. Elsewhere the wait is only to choose the voice.
 */
const WAIT_MS = Platform.OS === 'android' ? 7000 : 600;

export interface VoiceList {
  /** Empty while unknown: not yet listed, timed out, failed, or listed as empty. */
  voices: readonly Voice[];
  /** Asks the engine, once. Settles when it answers or after a wait; a later answer still counts. */
  load(): Promise<unknown>;
  /** Asks again, if it has been asked before. No speech waits for this answer. */
  refresh(): Promise<void>;
}

export function createVoiceList(): VoiceList {
  let loading: Promise<unknown> | undefined;
  let asking = false;

  async function ask(): Promise<void> {
    asking = true;
    list.voices = await Speech.getAvailableVoicesAsync().catch(orLog('list the voices', list.voices));
    asking = false;
  }

  const list: VoiceList = {
    voices: [],
    load: () => (loading ??= finishesWithin(WAIT_MS, ask())),
    async refresh() {
      // On the web, a second call would orphan one that is still open.
      if (loading && !asking) await ask();
    },
  };
  return list;
}
