import { createStore } from 'zustand';
import { announce, isScreenReaderRunning } from '@/device/screenReader';
import { speaker } from '@/device/speech/speaker';
import type { Span } from '@/lib/expression/operands';
import { spokenDigit } from '@/lib/readout/highlight';
import type { Passage } from '@/lib/readout/readBack';
import { styleOf, voice } from './voice';
import { explainSilence, noticeMissingVoice } from './voiceCheck';

/** How far speech has come. It is empty while nothing is said. */
export interface Reading {
  /** Whose speaker button stops it. */
  owner?: object;
  /** The number of the expression that is being said. */
  number?: Span;
  /** The cursor position after the last number that was said in full. */
  heardTo?: number;
  /** The digit of the result that is being said, counted from its last. */
  digit?: number;
}

export const reading = createStore<Reading>(() => ({}));

const endReading = (): void => reading.setState(reading.getInitialState(), true);

export interface Delivery {
  owner?: object;
  /** Whether the user asked for these words, as against just pressing a key. */
  asked?: boolean;
  inOtherMode?: boolean;
}

/** Speaks now, whatever the switches say. A running screen reader speaks in the app's place. */
export function say(
  passages: readonly Passage[],
  { owner, asked = false, inOtherMode }: Delivery = {},
): void {
  const setting = voice.getState();
  const { language } = styleOf(setting);
  const mode = !inOtherMode ? setting.mode : setting.mode === 'char' ? 'fluent' : 'char';
  if (isScreenReaderRunning())
    return announce(() => passages.map(({ words }) => words({ language, mode })).join(''), language.tag);

  const hasNumbers = passages.some(({ number }) => number);
  function reach(index: number): void {
    const heard = passages.slice(0, index).filter(({ number }) => number);
    const heardTo = hasNumbers ? (heard.at(-1)?.number?.[1] ?? 0) : undefined;
    reading.setState({ owner, heardTo, number: passages[index]?.number }, true);
  }

  if (owner) reach(0);
  else endReading();
  speaker.speak({
    language,
    rate: setting.rate,
    parts: passages.map(
      ({ words }) =>
        (voiced) =>
          words({ language: voiced, mode }),
    ),
    onPart: owner && reach,
    onWord(index, rest, voiced) {
      if (mode === 'char' && passages[index]?.endsWithResult)
        reading.setState({ digit: spokenDigit(rest, voiced) });
    },
    onEnd: endReading,
    onFailure(forGood) {
      if (!forGood) return void noticeMissingVoice();
      endReading();
      explainSilence(asked);
    },
  });
  void noticeMissingVoice();
}

export function hush(): void {
  endReading();
  speaker.stop();
}
