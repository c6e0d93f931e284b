import type { Language } from '@/lib/readout/language';

export interface SpeechRequest {
  language: Language;
  /** 1 is normal speed. */
  rate: number;
  /** The utterances, in order. They are asked for in another language if the first has no voice. */
  parts: readonly ((language: Language) => string)[];
  /** The engine has finished every part before `index`. */
  onPart?(index: number): void;
  /** The engine has reached the first word of `rest`, which ends part `index`. Not every engine tells. */
  onWord?(index: number, rest: string, language: Language): void;
  /** All is said, or the system cut it short. A request that is replaced or stopped has no end. */
  onEnd?(): void;
  /** A voice failed. `forGood` means that none is left to try, and the request is over. */
  onFailure?(forGood: boolean): void;
}

/** No method throws or rejects. */
export interface Speaker {
  /** Interrupts whatever is being said. */
  speak(request: SpeechRequest): void;
  stop(): void;
  /** Whether the device is known to have no working voice for a language. Asking starts the engine. */
  lacksVoice(language: Language): Promise<boolean>;
  /** Forgets what is known of the voices, as the user may have added one. */
  refreshVoices(): Promise<void>;
}

/** What selects a voice. With neither field, the default voice speaks. */
export interface VoiceOptions {
  language?: string;
  voice?: string;
}

export interface UtteranceOptions extends VoiceOptions {
  rate: number;
  onStart(): void;
  onBoundary(event: { charIndex: number }): void;
  onDone(): void;
  onStopped(): void;
  onError(error: unknown): void;
}
