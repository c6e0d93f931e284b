import type { Amount } from './amount';
import { calculate } from './decimal';
import { valueText } from './figure';
import { tokensText } from './labels';
import { countTerms, operandStart } from './operands';
import { isBetweenTerms, tokenize, type Tokens } from './tokens';

/** A longer operand is left out of the note, which has little room. */
const LONGEST_QUOTE = 10;

/** Many people expect `680−15%` to take 15% off. This tells what it does, and what would. */
export interface PercentNote {
  /** `15%` */
  percentage: string;
  /** `0.15` */
  share: string;
  isAdded: boolean;
  /** `680×85%` */
  form: string;
}

/** The value of the term `+n%` or `−n%` that ends at a position, if one does. */
export function percentTermAt(tokens: Tokens, end: number): Amount | undefined {
  const endsTerm = end === tokens.length || tokens[end] === ')' || isBetweenTerms(tokens, end);
  if (tokens[end - 1] !== '%' || !endsTerm) return undefined;
  const start = operandStart(tokens, end);
  return isBetweenTerms(tokens, start - 1) ? calculate(tokens.slice(start, end)).value : undefined;
}

/** What stands before a position, within its bracket, as a factor. */
function factorBefore(tokens: Tokens, end: number): string {
  const closed = ['(', ...tokens.slice(0, end), ')'];
  const before = tokens.slice(operandStart(closed, closed.length), end);
  const text = tokensText(before);
  return countTerms(before) > 1 ? '(…)' : text.length > LONGEST_QUOTE ? '…' : text;
}

/** The note on a line's last such term. */
export function percentNote(input: string): PercentNote | undefined {
  if (!input.includes('%')) return undefined;
  const tokens = tokenize(input);
  for (let end = tokens.length; end > 0; end--) {
    const share = percentTermAt(tokens, end);
    if (!share) continue;
    const start = operandStart(tokens, end);
    const factor = calculate([...'100', ...tokens.slice(start - 1, end - 1)]).value;
    return (
      factor && {
        percentage: tokensText(tokens.slice(start, end)),
        share: valueText(share),
        isAdded: tokens[start - 1] === '+',
        form: `${factorBefore(tokens, start - 1)}×${valueText(factor)}%`,
      }
    );
  }
  return undefined;
}
