import type { UtteranceOptions } from './types';

const STOPS: readonly SpeechSynthesisErrorCode[] = ['interrupted', 'canceled', 'not-allowed'];

/** Goes to the engine itself: expo-speech drops what it throws, and cannot tell a stop from an error. */
export function utter(text: string, options: UtteranceOptions): void {
  const utterance = new SpeechSynthesisUtterance();
  utterance.text = text;
  utterance.lang = options.language ?? '';
  utterance.rate = options.rate;
  utterance.onstart = options.onStart;
  utterance.onboundary = options.onBoundary;
  utterance.onend = options.onDone;
  utterance.onerror = ({ error }) => (STOPS.includes(error) ? options.onStopped() : options.onError(error));
  speechSynthesis.speak(utterance);
}
