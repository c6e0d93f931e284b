import { Platform } from 'react-native';
import type { Language } from '@/lib/readout/language';
import { findVoice, type Voice } from '@/lib/readout/voices';
import type { VoiceOptions } from './types';

/** How to ask for a language among these voices; undefined if they lack it. An empty list rules none out. */
export function voiceOptions(voices: readonly Voice[], language: Language): VoiceOptions | undefined {
  const voice = findVoice(voices, language);
  if (!voice && voices.length > 0) return undefined;

  // Android misreads a tag with a region. The bare language keeps the user's own voice, and saves
  // the search that naming one costs at each utterance.
  if (Platform.OS === 'android') {
    return voice && language.regionMatters
      ? { language: language.tag, voice: voice.identifier }
      : { language: language.tag.split('-')[0] };
  }
  // Elsewhere naming a voice can silence or reorder speech, so the tag alone must lead to it.
  const isAbroad = voice && !findVoice([voice], { ...language, voices: language.voices.slice(0, 1) });
  return { language: isAbroad ? voice.language.replaceAll('_', '-') : language.tag };
}
