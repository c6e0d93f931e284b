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
  /** All is said, or the system or a failure cut it short. A request that is replaced or stopped has no end. */
  onEnd?(isWhole: boolean): void;
  /** Its voice failed. By now another speaks in its place, or it is clear that none will. */
  onTrouble?(): void;
}

/**
 * Why a language is not heard: the device has no voice for it, or has one that fails. In both cases
 * another speaks, unless the engine is `silent` altogether.
 */
export type Trouble = 'missing' | 'failing' | 'silent';

/** No method throws or rejects. */
export interface Speaker {
  /** Interrupts whatever is being said. */
  speak(request: SpeechRequest): void;
  stop(): void;
  /** What is known to be wrong with a language's voice. Asking starts the engine. */
  troubleWith(language: Language): Promise<Trouble | undefined>;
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
