import type { EditEvent } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { expressionWords, tokenWords } from './expressions';
import { join, type SpeechStyle } from './style';

/** The name of an edit. A tap that only moves the cursor has none. */
export function eventWords(style: SpeechStyle, event: EditEvent, notation: Notation): string {
  const { words, symbols, space } = style.language;
  switch (event.type) {
    case 'entered':
      return tokenWords(style, event.token, event.isSign);
    case 'removed':
      return words.delete + space + tokenWords(style, event.token, event.isSign);
    case 'inserted':
      return expressionWords(style, event.tokens, notation);
    case 'signed':
      return event.negative ? words.negative : words.positive;
    case 'moved':
      return event.key ? words[event.key] : '';
    case 'reopened':
      return words.edit;
    case 'cleared':
      return words.clear;
    case 'refused':
      return words.refused;
    case 'nothingToEvaluate':
    case 'result':
    case 'error':
      return symbols['='];
  }
}

export const equalsWords = (style: SpeechStyle, result: string): string =>
  join(style, style.language.symbols['='], result);
