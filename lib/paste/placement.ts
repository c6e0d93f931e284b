import { place, type Change, type Draft } from '@/lib/expression/changes';
import { apply, BLANK, continuation } from '@/lib/expression/editor';
import type { Edit, Line } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { isOneOperand } from '@/lib/expression/operands';
import { refusal } from '@/lib/expression/refusals';
import {
  endsOperand,
  isNumberPart,
  isOperator,
  isPiece,
  startsOperand,
  tokenize,
  withBracketsClosed,
  withoutPendingTail,
  type Tokens,
} from '@/lib/expression/tokens';

const continuesLine = ([first]: Tokens): boolean => isOperator(first) && first !== '−';

function isOneNumber(tokens: Tokens): boolean {
  const unsigned = tokens[0] === '−' ? tokens.slice(1) : tokens;
  return unsigned.length > 1
    ? unsigned.every(isNumberPart)
    : isNumberPart(unsigned[0]) || isPiece(unsigned[0]);
}

/** Whether these tokens, once pasted, would be the whole line. */
export const replacesLine = (line: Line, pasted: Tokens): boolean =>
  line.input === '' ||
  (!continuesLine(pasted) && (line.evaluated || line.carried || isOneNumber(tokenize(line.input))));

/** A sum in brackets, so that the operators around it cannot split it. */
function asOperand(pasted: Tokens): Tokens {
  const whole = withoutPendingTail(pasted);
  const closed = withBracketsClosed(whole);
  const operand = whole.length === 0 || isOneOperand(closed) ? closed : ['(', ...closed, ')'];
  return operand.concat(pasted.slice(whole.length));
}

/** Nothing that is pasted may join or multiply what is there. */
function placeApart(draft: Draft, pasted: Tokens): Change {
  const { tokens, cursor } = draft;
  const previous = tokens[cursor - 1];
  const [first = ''] = pasted;
  if (continuesLine(pasted) !== endsOperand(previous)) {
    if (endsOperand(previous)) return refusal('wouldTouch');
    const isNeedlessPlus = first === '+' && pasted.length > 1 && (previous === '+' || !isOperator(previous));
    return isNeedlessPlus ? placeApart(draft, pasted.slice(1)) : refusal('needsNumber', first);
  }
  const added = continuesLine(pasted) || tokens.length === 0 ? pasted : asOperand(pasted);
  return endsOperand(added.at(-1)) && startsOperand(tokens[cursor])
    ? refusal('wouldTouch')
    : place(draft, added);
}

export const pasteTokens = (line: Line, pasted: Tokens, notation: Notation): Edit =>
  apply(line, placeApart(replacesLine(line, pasted) ? BLANK : continuation(line), pasted), notation);
