import { refusal, type Reason, type Refusal } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';

/** A number found in pasted text, and how many characters it took. */
export interface Scanned {
  tokens: Tokens;
  length: number;
}

/** Reads the number at a position of one text. Null means that none starts there. */
export type NumberScanner = (position: number) => Scanned | Refusal | null;

/** Matches a sticky pattern at a position. */
export function matchAt(pattern: RegExp, text: string, position: number): RegExpExecArray | null {
  pattern.lastIndex = position;
  return pattern.exec(text);
}

const QUOTE_LENGTH = 16;

/** Refuses a paste, quoting the part at fault. */
export function cannotPaste(part: string, reason: Reason, ...details: string[]): Refusal {
  const characters = [...part];
  const quote = characters.length > QUOTE_LENGTH ? `${characters.slice(0, QUOTE_LENGTH).join('')}…` : part;
  return refusal(reason, quote, ...details);
}
