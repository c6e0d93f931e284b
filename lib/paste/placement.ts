import { place, type Change, type Draft } from '@/lib/expression/changes';
import { apply, startsAfresh } from '@/lib/expression/editor';
import type { Edit, Line } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { isOneNumber, isOneOperand } from '@/lib/expression/operands';
import { refusal } from '@/lib/expression/refusals';
import {
  endsOperand,
  isOperator,
  startsOperand,
  tokenize,
  withBracketsClosed,
  withoutPendingTail,
  type Tokens,
} from '@/lib/expression/tokens';

const continuesLine = ([first]: Tokens): boolean => isOperator(first) && first !== '−';

/** Whether these tokens, once pasted, would be the whole line. Before old work, a plus is a bank's sign for a credit. */
export const replacesLine = (line: Line, pasted: Tokens): boolean =>
  startsAfresh(line)
    ? pasted[0] === '+' || !continuesLine(pasted)
    : !continuesLine(pasted) && isOneNumber(tokenize(line.input));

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
  apply(line, (draft) => placeApart(draft, pasted), notation, replacesLine(line, pasted));
