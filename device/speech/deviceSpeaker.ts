import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Language } from '@/lib/readout/language';
import { LANGUAGES } from '@/lib/readout/languages';
import { splitAtPauses } from '@/lib/readout/split';
import { findVoice, type Voice } from '@/lib/readout/voices';
import type { Speaker, SpeakOptions, Utterance } from './types';
import { createVoiceList } from './voiceList';

/** Android refuses a text of about 4,000 characters. */
const MAX_TEXT_LENGTH = 3900;

const stopEngine = (): Promise<void> => Speech.stop().catch(() => {});

/** On iOS a rate of 2 is the engine's maximum, far above double speed. */
const engineRate = (rate: number): number => (Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 4 : rate);

/** The language to speak, and the options that select its voice. With none, the default voice speaks. */
function chooseVoice(voices: readonly Voice[], wanted: Language): [Language, Speech.SpeechOptions] {
  if (voices.length === 0) return [wanted, { language: wanted.tag }];
  for (const language of [wanted, ...Object.values(LANGUAGES)]) {
    const voice = findVoice(voices, language);
    if (!voice) continue;
    // Android misreads a tag, so it needs the voice. Elsewhere naming a voice can silence or
    // reorder speech, so the tag alone must lead to it.
    if (Platform.OS === 'android') return [language, { language: language.tag, voice: voice.identifier }];
    const isHomeVoice = findVoice([voice], { ...language, voices: language.voices.slice(0, 1) });
    return [language, { language: isHomeVoice ? language.tag : voice.language.replaceAll('_', '-') }];
  }
  return [wanted, {}];
}

export function createDeviceSpeaker(): Speaker {
  const list = createVoiceList();
  let newest = 0;

  async function send(turn: number, utterance: Utterance, options: SpeakOptions): Promise<void> {
    // Android queues what it is sent while it starts, out of reach of stop(). Its voice list
    // arrives once it has started, so only the newest request is sent, and only then.
    const listed = list.load();
    if (Platform.OS === 'android') await listed;
    if (turn !== newest) return;
    await stopEngine();
    if (turn !== newest) return;

    const wanted = Object.values(LANGUAGES).find(({ tag }) => tag === utterance.language) ?? LANGUAGES.en;
    const [language, voice] = chooseVoice(list.voices, wanted);
    const text = language === wanted ? utterance.text : (options.translate?.(language) ?? utterance.text);
    let length = 0;
    for (const part of splitAtPauses(text, MAX_TEXT_LENGTH)) {
      const start = length;
      length += part.length;
      const isLast = length === text.length;
      Speech.speak(part, {
        ...voice,
        rate: engineRate(utterance.rate),
        onBoundary: ({ charIndex }: { charIndex: number }) => {
          if (turn === newest) options.onWord?.(text, start + charIndex, language);
        },
        onDone: () => {
          if (turn === newest && isLast) options.onDone?.();
        },
      });
    }
  }

  return {
    speak(utterance, options = {}) {
      send(++newest, utterance, options).catch(() => {});
    },
    stop() {
      // Even a stop would start Android's engine, which a user who never listens does not need.
      if (newest === 0) return;
      newest++;
      void stopEngine();
    },
    refreshVoices: list.refresh,
    async lacksVoice(language) {
      await list.load();
      return list.voices.length > 0 && !findVoice(list.voices, language);
    },
  };
}
