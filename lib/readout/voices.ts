import type { Language } from './language';

export interface Voice {
  identifier: string;
  language: string;
}

/** The voice that reads a language best, if any can. */
export function findVoice(voices: readonly Voice[], language: Language): Voice | undefined {
  for (const pattern of language.voices) {
    const matches = voices.filter((voice) => pattern.test(voice.language.toLowerCase().replaceAll('_', '-')));
    // Android lists voices that are not downloaded too. Only its names tell which is the engine's
    // default, and which need a connection.
    const best =
      matches.find(({ identifier }) => /-(language|default)$/i.test(identifier)) ??
      matches.find(({ identifier }) => !/network/i.test(identifier)) ??
      matches[0];
    if (best) return best;
  }
  return undefined;
}
