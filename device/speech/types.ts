import type { Language } from '@/lib/readout/language';

export interface Utterance {
  text: string;
  /** The `tag` of one of the readout's languages. */
  language: string;
  /** 1 is normal speed. */
  rate: number;
}

export interface SpeakOptions {
  /** Words the same thing in another language, for a device with no voice for the first. */
  translate?(language: Language): string;
  /** The engine has reached the word at `charIndex` of `text`. Not every engine tells. */
  onWord?(text: string, charIndex: number, language: Language): void;
  onDone?(): void;
}

/** No method throws or rejects: a speech failure is only silence. */
export interface Speaker {
  /** Interrupts whatever is being said. */
  speak(utterance: Utterance, options?: SpeakOptions): void;
  stop(): void;
  /** Whether the device is known to have no voice for a language. Asking starts the engine. */
  lacksVoice(language: Language): Promise<boolean>;
  /** Lists the voices again, as the user may have added one. */
  refreshVoices(): void;
}
