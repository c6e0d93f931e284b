import * as Speech from 'expo-speech';
import { logFailure } from '@/device/log';
import type { Language } from '@/lib/readout/language';
import { LANGUAGES, NUMERALS } from '@/lib/readout/languages';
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
  let newest = 0;

  const optionsFor = (language: Language): VoiceOptions | undefined =>
    performance.now() < (failedUntil.get(language) ?? 0) ? undefined : voiceOptions(list.voices, language);

  /** The wanted language, another that has a voice, or numerals for the default voice. */
  function chooseVoice(wanted: Language): [Language, VoiceOptions] {
    for (const language of [wanted, ...Object.values(LANGUAGES)]) {
      const options = optionsFor(language);
      if (options) return [language, options];
    }
    return [NUMERALS, {}];
  }

  async function send(request: SpeechRequest): Promise<void> {
    const turn = ++newest;
    const isWanted = (): boolean => turn === newest;
    await list.load();
    if (isWanted()) await stopEngine();
    if (!isWanted()) return;

    const [language, options] = chooseVoice(request.language);
    recite(
      request.parts.map((words) => () => words(language)),
      {
        ...options,
        rate: request.rate,
        isWanted,
        onPart: (index) => request.onPart?.(index),
        onWord: (index, rest) => request.onWord?.(index, rest, language),
        onEnd() {
          newest++;
          request.onEnd?.();
        },
        onError(error) {
          logFailure('speak', error);
          failedUntil.set(language, performance.now() + RETRY_AFTER_MS);
          if (language === NUMERALS) speaker.stop();
          else speaker.speak(request);
          request.onFailure?.(language === NUMERALS);
        },
      },
    );
  }

  const speaker: Speaker = {
    speak: (request) => void send(request).catch((error) => logFailure('find the words', error)),
    stop() {
      // Even a stop would start Android's engine, which a user who never listens does not need.
      if (newest === 0) return;
      newest++;
      void stopEngine();
    },
    refreshVoices() {
      failedUntil.clear();
      return list.refresh();
    },
    async lacksVoice(language) {
      await list.load();
      return !optionsFor(language);
    },
  };
  return speaker;
}
