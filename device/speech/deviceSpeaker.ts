import * as Speech from 'expo-speech';
import { logFailure } from '@/device/log';
import type { Language } from '@/lib/readout/language';
import { LANGUAGES, NUMERALS } from '@/lib/readout/languages';
import { findVoice } from '@/lib/readout/voices';
import { recite } from './recite';
import type { Speaker, SpeechRequest, VoiceOptions } from './types';
import { createVoiceList } from './voiceList';
import { voiceOptions } from './voiceOptions';

/** A voice that failed is tried again after this long, as it may only have lacked a connection. */
const RETRY_AFTER_MS = 60_000;

const stopEngine = (): Promise<void> => Speech.stop().catch((error) => logFailure('stop speaking', error));

export function createDeviceSpeaker(): Speaker {
  const list = createVoiceList();
  const failedUntil = new Map<Language, number>();
  /** The language that failed last, until a later request starts well. */
  let warned: Language | undefined;
  /** Whether the last request got no sound from the engine. */
  let isSilent = false;
  let newest = 0;
  let abandon: (() => void) | undefined;

  const optionsFor = (language: Language): VoiceOptions | undefined =>
    performance.now() < (failedUntil.get(language) ?? 0) ? undefined : voiceOptions(list.voices, language);

  /** One failure may be a busy moment. Tells whether this is the second in a row, which rules the voice out. */
  function isRuledOut(language: Language, error: unknown): boolean {
    logFailure('speak', error);
    const isSecond = warned === language;
    warned = isSecond ? undefined : language;
    if (isSecond) failedUntil.set(language, performance.now() + RETRY_AFTER_MS);
    return isSecond;
  }

  /** The wanted language, another that has a voice, or numerals for the default voice. */
  function chooseVoice(wanted: Language): [Language, VoiceOptions] {
    for (const language of [wanted, ...Object.values(LANGUAGES)]) {
      const options = optionsFor(language);
      if (options) return [language, options];
    }
    return [NUMERALS, {}];
  }

  /** After a failure, a request is sent again from the part that it `failedAt`. */
  async function send(request: SpeechRequest, failedAt?: number): Promise<void> {
    const turn = ++newest;
    abandon?.();
    await list.load();
    if (turn === newest) await stopEngine();
    if (turn !== newest) return;

    function giveUp(): void {
      isSilent = true;
      stop();
      request.onEnd?.(false);
      request.onTrouble?.();
    }

    const [language, options] = chooseVoice(request.language);
    abandon = recite(
      request.parts.map((words) => () => words(language)),
      {
        ...options,
        rate: request.rate,
        from: failedAt ?? 0,
        onStart() {
          isSilent = false;
        },
        onPart(index) {
          if (index !== failedAt) warned = undefined;
          request.onPart?.(index);
        },
        onWord: (index, rest) => request.onWord?.(index, rest, language),
        onEnd(isWhole) {
          if (isWhole) [warned, isSilent] = [undefined, false];
          request.onEnd?.(isWhole);
          if (isWhole && failedAt !== undefined) request.onTrouble?.();
        },
        onError(error, index) {
          if (isRuledOut(language, error) && language === NUMERALS) giveUp();
          else speak(request, index);
        },
        onHang() {
          isRuledOut(language, new Error('The engine does not answer'));
          giveUp();
        },
      },
    );
  }

  const speak = (request: SpeechRequest, failedAt?: number): void =>
    void send(request, failedAt).catch((error) => logFailure('find the words', error));

  function stop(): void {
    // Even a stop would start Android's engine, which a user who never listens does not need.
    if (newest === 0) return;
    newest++;
    abandon?.();
    void stopEngine();
  }

  return {
    speak,
    stop,
    refreshVoices() {
      failedUntil.clear();
      [warned, isSilent] = [undefined, false];
      return list.refresh();
    },
    async troubleWith(language) {
      await list.load();
      if (isSilent) return 'silent';
      if (optionsFor(language)) return undefined;
      return findVoice(list.voices, language) ? 'failing' : 'missing';
    },
  };
}
