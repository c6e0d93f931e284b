import { isRefusal, refusal, type Refusal } from '@/lib/expression/refusals';
import { countBrackets, endsOperand, isOperator, type Token, type Tokens } from '@/lib/expression/tokens';
import { cannotPaste } from './cannotPaste';
import type { Lexed, NumberReader } from './lexemes';

const TOUCHING = /[n)%][n(]/;
/** A bracket with one number in it is an aside or an area code, not a factor. */
const TOUCHED_ASIDE = /[n)%]\([+−]?n%?\)|\([+−]?n%?\)[n(]|[n%]n|%\(/;
const SPACED_BRACKET = /[\da-f)%]\s+\(|\)\s+[\da-f(.]/i;

/** Operands may touch only as in algebra: `2(3+4)`, with no space and no currency. */
const hasLooseOperands = ({ shape, text, marks }: Lexed): boolean =>
  TOUCHING.test(shape) && (marks.length > 0 || TOUCHED_ASIDE.test(shape) || SPACED_BRACKET.test(text));

/** The tokens of a plain sum. It may start with an operator, and end unfinished. */
export function readSum(lexed: Lexed, readNumber: NumberReader): Tokens | Refusal {
  if (hasLooseOperands(lexed)) return cannotPaste(lexed.text, 'severalNumbers');
  const tokens: Token[] = [];
  for (const lexeme of lexed.lexemes) {
    const { kind } = lexeme;
    if (kind === 'n') {
      const number = readNumber(lexeme);
      if (isRefusal(number)) return number;
      for (const token of number) tokens.push(token);
    } else if (
      kind === '−' ||
      kind === '(' ||
      (tokens.length > 0 ? endsOperand(tokens.at(-1)) : isOperator(kind))
    ) {
      tokens.push(kind);
    } else if (kind !== '+') return refusal('needsNumber', kind);
  }
  return countBrackets(tokens).stray > 0 ? refusal('nothingToClose') : tokens;
}
