import { refusal, type Reason, type Refusal } from '@/lib/expression/refusals';

const QUOTE_LENGTH = 16;

/** Refuses a paste, quoting the part at fault. */
export function cannotPaste(part: string, reason: Reason, ...details: string[]): Refusal {
  const characters = [...part];
  const quote = characters.length > QUOTE_LENGTH ? `${characters.slice(0, QUOTE_LENGTH).join('')}…` : part;
  return refusal(reason, quote, ...details);
}
