import type { EditEvent, SideEffects } from './line';
import type { Notation } from './notation';
import { numberSpan, operandStart } from './operands';
import { isRefusal, refusal, type Refusal } from './refusals';
import {
  countBrackets,
  endsOperand,
  isDigit,
  isNumberPart,
  isOperator,
  isSign,
  touches,
  type Operator,
  type Token,
  type Tokens,
} from './tokens';

/*
 * A key is judged only by what stands left of the cursor, so that typing into the middle of a line
 * gives what typing in order gives.
 */

/** The tokens of an open expression, and the cursor among them. */
export interface Draft {
  tokens: Tokens;
  cursor: number;
}

export type Change = (Draft & { event: EditEvent }) | Refusal;

export const splice = (tokens: Tokens, start: number, end: number, added: Tokens = []): Tokens =>
  tokens.slice(0, start).concat(added, tokens.slice(end));

function seamsOf({ tokens, cursor }: Draft, added: Tokens): SideEffects {
  const before = touches(tokens[cursor - 1], added[0]);
  const after = touches(added.at(-1), tokens[cursor]);
  const isNew = (before && after) || !touches(tokens[cursor - 1], tokens[cursor]);
  return { timesBefore: before && isNew, timesAfter: after && isNew };
}

export function place(draft: Draft, added: Tokens): Change {
  const { tokens, cursor } = draft;
  return {
    tokens: splice(tokens, cursor, cursor, added),
    cursor: cursor + added.length,
    event: { type: 'inserted', tokens: added, ...seamsOf(draft, added) },
  };
}

function enterOperator({ tokens, cursor }: Draft, operator: Operator): Draft | Refusal {
  let start = cursor;
  while (isOperator(tokens[start - 1])) start--;

  if (!endsOperand(tokens[start - 1]) && operator !== '−') return refusal('needsNumber', operator);
  const followsProduct = start < cursor && (tokens[start] === '×' || tokens[start] === '÷');
  if (operator === '−' && followsProduct) start++;
  return { tokens: splice(tokens, start, cursor, [operator]), cursor: start + 1 };
}

function enterNumberPart({ tokens, cursor }: Draft, token: Token, notation: Notation): Draft | Refusal {
  const [start] = numberSpan(tokens, cursor);
  const begun = tokens.slice(start, cursor).join('');
  if (token === '.' && begun.includes('.')) return refusal('secondPoint');

  const typed = token === '.' ? `${begun || '0'}.` : (begun === '0' ? '' : begun) + token;
  const next = splice(tokens, start, cursor, [...typed]);
  const digits = next.slice(...numberSpan(next, start)).filter(isDigit).length;
  return digits > notation.maxDigits
    ? refusal('tooManyDigits')
    : { tokens: next, cursor: start + typed.length };
}

function enterBracketOrPercent({ tokens, cursor }: Draft, token: Token): Draft | Refusal {
  const previous = tokens[cursor - 1];
  if (token !== '(' && !endsOperand(previous)) return refusal('needsNumber', token);

  const next = splice(tokens, cursor, cursor, [token]);
  if (token !== ')' || countBrackets(tokens.slice(0, cursor)).open > 0)
    return { tokens: next, cursor: cursor + 1 };
  return previous === ')'
    ? refusal('nothingToClose')
    : { tokens: splice(next, 0, 0, ['(']), cursor: cursor + 2 };
}

export function enter(draft: Draft, token: Token, notation: Notation): Change {
  const next = isOperator(token)
    ? enterOperator(draft, token)
    : isNumberPart(token)
      ? enterNumberPart(draft, token, notation)
      : enterBracketOrPercent(draft, token);
  if (isRefusal(next)) return next;
  return {
    ...next,
    event: {
      type: 'entered',
      token,
      isSign: isSign(next.tokens, next.cursor - 1),
      opensAtStart: token === ')' && next.cursor > draft.cursor + 1,
      ...seamsOf(draft, [token]),
    },
  };
}

export function remove({ tokens, cursor }: Draft): Change {
  const [left, token, right] = [tokens[cursor - 2], tokens[cursor - 1], tokens[cursor]];
  if (token === undefined) return refusal('nothingToDelete');
  const timesAfter = touches(left, right) && !touches(left, token) && !touches(token, right);
  return {
    tokens: splice(tokens, cursor - 1, cursor),
    cursor: cursor - 1,
    event: { type: 'removed', tokens: [token], timesAfter },
  };
}

export function toggleSign({ tokens, cursor }: Draft): Change {
  const start = operandStart(tokens, cursor);
  const signed = isSign(tokens, start - 1);
  const operand = tokens[start];
  const change = (from: number, to: number, added: Tokens, negative: boolean): Change => ({
    tokens: splice(tokens, from, to, added),
    cursor: cursor + added.length - (to - from),
    event: { type: 'signed', negative },
  });

  if (start < cursor && operand?.startsWith('[-'))
    return change(start, start + 1, [operand.replace('-', '')], signed);
  if (signed) return change(start - 1, start, [], false);
  // In place of an automatic ×, a lone minus would subtract.
  return change(start, start, endsOperand(tokens[start - 1]) ? ['×', '−'] : ['−'], true);
}
