import { splitAtPauses } from '@/lib/readout/split';
import type { VoiceOptions } from './types';
import { utter } from './utter';

/** Android refuses a text of about 4,000 characters. */
const MAX_TEXT_LENGTH = 3900;
/** The most parts in the engine at once, since a stop waits behind those that it is still taking in. */
const MOST_QUEUED = 32;
/** An engine has hung when it reports nothing for this long, or for as long as its words could take. */
const LEAST_PATIENCE_MS = 8000;
const MS_A_WORD = 900;

interface Recital extends VoiceOptions {
  rate: number;
  /** The part to begin with. */
  from: number;
  onStart(): void;
  onPart(index: number): void;
  onWord(index: number, rest: string): void;
  onEnd(isWhole: boolean): void;
  onError(error: unknown, index: number): void;
  onHang(): void;
}

/** Says parts in order, in one voice, and follows the engine through them. Returns how to stop following. */
export function recite(parts: readonly (() => string)[], recital: Recital): () => void {
  const { from, onStart, onPart, onWord, onEnd, onError, onHang, ...voice } = recital;
  const wordCounts: number[] = [];
  let current = from;
  let isOver = false;
  let patience: ReturnType<typeof setTimeout> | undefined;

  function abandon(): void {
    isOver = true;
    clearTimeout(patience);
  }

  function end(report: () => void): void {
    if (isOver) return;
    abandon();
    report();
  }

  function progress(report?: () => void): void {
    if (isOver) return;
    clearTimeout(patience);
    const spoken = ((wordCounts[current] ?? 0) * MS_A_WORD) / Math.min(voice.rate, 1);
    patience = setTimeout(() => end(onHang), Math.max(LEAST_PATIENCE_MS, spoken));
    report?.();
  }

  const fail = (error: unknown): void => end(() => onError(error, current));

  function finish(index: number): void {
    if (index === parts.length - 1) return end(() => onEnd(true));
    current = index + 1;
    progress(() => onPart(current));
    send(index + MOST_QUEUED);
  }

  /** A part is put into words only now, so the first does not wait for the rest. */
  function send(index: number): void {
    const words = isOver ? undefined : parts[index]?.();
    if (words === undefined) return;
    wordCounts[index] = words.match(/[a-z]+|\S/gi)?.length ?? 0;
    const texts = splitAtPauses(words, MAX_TEXT_LENGTH);
    try {
      texts.forEach((text, at) =>
        utter(text, {
          ...voice,
          onStart: () =>
            progress(() => {
              onStart();
              onPart(index);
            }),
          onBoundary: ({ charIndex }) =>
            progress(() => onWord(index, texts.slice(at).join('').slice(charIndex))),
          onDone: () => (at === texts.length - 1 ? finish(index) : progress()),
          onStopped: () => end(() => onEnd(false)),
          onError: fail,
        }),
      );
    } catch (error) {
      fail(error);
    }
  }

  for (let index = from; index < from + MOST_QUEUED; index++) send(index);
  progress();
  return abandon;
}
