import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { splitAtPauses } from '@/lib/readout/split';
import type { VoiceOptions } from './types';
import { utter } from './utter';

/** Android refuses a text of about 4,000 characters. */
const MAX_TEXT_LENGTH = 3900;
/** The most parts in the engine at once, since a stop waits behind those that it is still taking in. */
const MOST_QUEUED = 32;
/** An Android engine that has been shut down reports nothing at all. */
const START_WAIT_MS = 8000;

interface Recital extends VoiceOptions {
  rate: number;
  /** Once this is false, nothing more is sent or reported. */
  isWanted(): boolean;
  onPart(index: number): void;
  onWord(index: number, rest: string): void;
  onEnd(): void;
  onError(error: unknown): void;
}

/** Says parts in order, in one voice, and follows the engine through them. */
export function recite(parts: readonly (() => string)[], recital: Recital): void {
  const { isWanted, onPart, onWord, onEnd, onError, ...voice } = recital;
  let started = false;

  const whileWanted =
    <Event>(report: (event: Event) => void) =>
    (event: Event): void => {
      started = true;
      if (isWanted()) report(event);
    };
  const fail = whileWanted(onError);

  /** A part is put into words only now, so the first does not wait for the rest. */
  function send(index: number): void {
    const part = parts[index];
    if (!part || !isWanted()) return;
    const texts = splitAtPauses(part(), MAX_TEXT_LENGTH);
    function finish(): void {
      if (index === parts.length - 1) return onEnd();
      onPart(index + 1);
      send(index + MOST_QUEUED);
    }
    try {
      texts.forEach((text, at) =>
        utter(text, {
          ...voice,
          onStart: whileWanted<void>(() => onPart(index)),
          onBoundary: whileWanted(({ charIndex }) =>
            onWord(index, texts.slice(at).join('').slice(charIndex)),
          ),
          onDone: whileWanted<void>(() => at === texts.length - 1 && finish()),
          onStopped: whileWanted<void>(onEnd),
          onError: fail,
        }),
      );
    } catch (error) {
      fail(error);
    }
  }

  for (let index = 0; index < MOST_QUEUED; index++) send(index);

  if (Platform.OS !== 'android') return;
  setTimeout(() => {
    if (started || !isWanted()) return;
    Speech.isSpeakingAsync().then((isBusy) => isBusy || fail(new Error('The engine never started')), fail);
  }, START_WAIT_MS);
}
