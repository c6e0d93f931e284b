import { createStore } from 'zustand';
import { keepAwake } from '@/device/keepAwake';
import { announce, isScreenReaderRunning } from '@/device/screenReader';
import { speaker } from '@/device/speech/speaker';
import { NO_CHECK, type Check } from '@/lib/expression/check';
import { spokenDigit } from '@/lib/readout/highlight';
import type { Passage } from '@/lib/readout/readBack';
import { styleOf, voice } from './voice';
import { checkVoice, noticeTrouble } from './voiceCheck';

/** What the screen shows of speech. */
export const reading = createStore<{
  /** Whether a reading is going on, so that Read is a Stop button. */
  isOn?: boolean;
  /** The digit of the result that is being said, counted from its last. */
  digit?: number;
}>(() => ({}));

/** The check of the Calculator's line. */
export const check = createStore<Check>(() => NO_CHECK);

export interface Delivery {
  /** Whether it is a reading, which has a Stop button and keeps the screen awake. */
  isReading?: boolean;
  /** Whether the user asked for these words, as against just pressing a key. */
  asked?: boolean;
  inOtherMode?: boolean;
  /** These follow the app's own voice. A screen reader does not tell how far it has come. */
  onStart?(): void;
  onPassage?(passage: Passage): void;
  onEnd?(isWhole: boolean): void;
}

/** Ends what is being said, while something is. */
let ending: ((isWhole: boolean) => void) | undefined;

export const isSpeaking = (): boolean => ending !== undefined;

/** Speaks now, whatever the switches say. A running screen reader speaks in the app's place. */
export function say(passages: readonly Passage[], delivery: Delivery = {}): void {
  const { isReading, asked = isReading, inOtherMode, onStart, onPassage, onEnd } = delivery;
  const setting = voice.getState();
  const style = styleOf(setting, inOtherMode);
  const { language, mode } = style;
  if (isScreenReaderRunning())
    return announce(() => passages.map(({ words }) => words(style)).join(''), language.tag);

  ending?.(false);
  const letSleep = isReading ? keepAwake() : undefined;
  ending = (isWhole) => {
    ending = undefined;
    letSleep?.();
    reading.setState(reading.getInitialState(), true);
    onEnd?.(isWhole);
    if (isWhole) void checkVoice();
  };

  function reach(index: number): void {
    const passage = passages[index];
    if (passage) onPassage?.(passage);
  }

  if (isReading) reading.setState({ isOn: true });
  onStart?.();
  reach(0);
  speaker.speak({
    language,
    rate: setting.rate,
    parts: passages.map(
      ({ words }) =>
        (voiced) =>
          words({ language: voiced, mode }),
    ),
    onPart: reach,
    onWord(index, rest, voiced) {
      if (mode === 'char' && passages[index]?.endsWithResult)
        reading.setState({ digit: spokenDigit(rest, voiced) });
    },
    onEnd: ending,
    onTrouble: () => void noticeTrouble(asked),
  });
  void noticeTrouble();
}

export function hush(): void {
  if (!ending) return;
  ending(false);
  speaker.stop();
}

/** Ends speech, and any check. */
export function stopListening(): void {
  hush();
  check.setState(NO_CHECK, true);
}
