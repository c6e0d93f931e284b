import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { splitAtPauses } from '@/lib/readout/split';
import type { VoiceOptions } from './types';
import { utter } from './utter';

/** Android refuses a text of about 4,000 characters. */
const MAX_TEXT_LENGTH = 3900;
/** The most utterances in the engine at once, since a stop waits behind those that it is still taking in. */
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
export function recite(parts: readonly string[], recital: Recital): void {
  const { isWanted, onPart, onWord, onEnd, onError, ...voice } = recital;
  const utterances = parts.flatMap((part, index) =>
    splitAtPauses(part, MAX_TEXT_LENGTH).map((text, at, all) => ({
      index,
      text,
      rest: all.slice(at).join(''),
    })),
  );
  let started = false;

  const whileWanted =
    <Event>(report: (event: Event) => void) =>
    (event: Event): void => {
      started = true;
      if (isWanted()) report(event);
    };
  const fail = whileWanted(onError);

  function send(position: number): void {
    const utterance = utterances[position];
    if (!utterance || !isWanted()) return;
    const { index, text, rest } = utterance;
    const next = utterances[position + 1];
    try {
      utter(text, {
        ...voice,
        onStart: whileWanted<void>(() => onPart(index)),
        onBoundary: whileWanted(({ charIndex }) => onWord(index, rest.slice(charIndex))),
        onDone: whileWanted<void>(() => {
          if (!next) return onEnd();
          onPart(next.index);
          send(position + MOST_QUEUED);
        }),
        onStopped: whileWanted<void>(onEnd),
        onError: fail,
      });
    } catch (error) {
      fail(error);
    }
  }

  for (let position = 0; position < MOST_QUEUED; position++) send(position);

  if (Platform.OS !== 'android') return;
  setTimeout(() => {
    if (started || !isWanted()) return;
    Speech.isSpeakingAsync().then((isBusy) => isBusy || fail(new Error('The engine never started')), fail);
  }, START_WAIT_MS);
}
