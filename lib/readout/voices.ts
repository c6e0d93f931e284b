import type { Language } from './language';

export interface Voice {
  identifier: string;
  language: string;
}

/** The voice that reads a language best, if any can. */
export function findVoice(voices: readonly Voice[], language: Language): Voice | undefined {
  for (const pattern of language.voices) {
    const matches = voices.filter((voice) => pattern.test(voice.language.toLowerCase().replaceAll('_', '-')));
    // Android says only through its name that a voice needs a connection.
    if (matches.length > 0) return matches.find((voice) => !/network/i.test(voice.identifier)) ?? matches[0];
  }
  return undefined;
}
