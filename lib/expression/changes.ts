import type { EditEvent, Refusal } from './line';
import { refusal, tooManyDigits } from './messages';
import type { Notation } from './notation';
import {
  countBrackets,
  endsOperand,
  isDigit,
  isNumberPart,
  isOperator,
  isPiece,
  isSign,
  numberSpan,
  toPiece,
  pieceValue,
  touches,
  type Operator,
  type Token,
  type Tokens,
} from './tokens';

/** The tokens of an open expression, and the cursor among them. */
export interface Draft {
  tokens: Tokens;
  cursor: number;
}

export type Change = (Draft & { event: EditEvent }) | Refusal;

const splice = (tokens: Tokens, start: number, end: number, added: Tokens = []): Tokens =>
  tokens.slice(0, start).concat(added, tokens.slice(end));

/** Puts tokens in at the cursor, with a `×` wherever two operands would touch. */
export function place(
  { tokens, cursor }: Draft,
  added: Tokens,
  notation: Notation,
  event: EditEvent,
): Change {
  const followsLoneZero = tokens[cursor - 1] === '0' && !isNumberPart(tokens[cursor - 2]);
  const start = followsLoneZero && isDigit(added[0]) ? cursor - 1 : cursor;
  const lead = touches(tokens[start - 1], added[0]) ? ['×', ...added] : added;
  const trail = touches(added.at(-1), tokens[cursor]) ? ['×'] : [];
  const next = splice(tokens, start, cursor, lead.concat(trail));
  const end = start + lead.length;

  // What went in may have joined a number on either side.
  const seams = [isNumberPart(lead[0]) && start, isNumberPart(lead.at(-1)) && end];
  for (const seam of seams) {
    if (seam === false) continue;
    const number = next.slice(...numberSpan(next, seam));
    const points = number.filter((token) => token === '.').length;
    if (points > 1 && added.includes('.')) {
      return refusal(event.type === 'inserted' ? 'That would give one number two decimal points' : undefined);
    }
    if (number.length - points > notation.maxDigits) return tooManyDigits(notation);
  }
  return { tokens: next, cursor: end, event };
}

function enterOperator({ tokens, cursor }: Draft, operator: Operator): Change {
  let start = cursor;
  while (isOperator(tokens[start - 1])) start--;

  const followsOperand = endsOperand(tokens[start - 1]);
  if (!followsOperand && operator !== '−') return refusal();
  const followsProduct = start < cursor && (tokens[start] === '×' || tokens[start] === '÷');
  if (operator === '−' && followsProduct) start++;

  const next = splice(tokens, start, cursor, [operator]);
  return {
    tokens: next,
    cursor: start + 1,
    event: { type: 'entered', token: operator, isSign: isSign(next, start) },
  };
}

export function enter(draft: Draft, token: Token, notation: Notation): Change {
  if (isOperator(token)) return enterOperator(draft, token);

  const { tokens, cursor } = draft;
  const previous = tokens[cursor - 1];
  if ((token === '%' || token === ')') && !endsOperand(previous)) return refusal();
  if (
    token === ')' &&
    countBrackets(splice(tokens, cursor, cursor, [')'])).stray > countBrackets(tokens).stray
  ) {
    return refusal();
  }
  const added = token === '.' && !isNumberPart(previous) ? ['0', '.'] : [token];
  return place(draft, added, notation, { type: 'entered', token, isSign: false });
}

export function remove({ tokens, cursor }: Draft): Change {
  const token = tokens[cursor - 1];
  if (token === undefined) return refusal();
  return {
    tokens: splice(tokens, cursor - 1, cursor),
    cursor: cursor - 1,
    event: { type: 'removed', token, isSign: isSign(tokens, cursor - 1) },
  };
}

/** Where the operand starts that the cursor is in or just after; failing that, the one to come. */
function operandStart({ tokens, cursor }: Draft): number {
  let start = cursor;
  while (tokens[start - 1] === '%') start--;
  if (isPiece(tokens[start - 1])) return start - 1;
  if (isNumberPart(tokens[start - 1])) return numberSpan(tokens, start)[0];
  if (tokens[start - 1] !== ')') return isSign(tokens, start) ? start + 1 : start;

  let depth = 0;
  do {
    start--;
    if (tokens[start] === ')') depth++;
    if (tokens[start] === '(') depth--;
  } while (depth > 0 && start > 0);
  return start;
}

export function toggleSign(draft: Draft): Change {
  const { tokens, cursor } = draft;
  const start = operandStart(draft);
  const signed = isSign(tokens, start - 1);
  const operand = tokens[start];
  const change = (from: number, to: number, added: Tokens, negative: boolean): Change => ({
    tokens: splice(tokens, from, to, added),
    cursor: cursor < to ? cursor : cursor + added.length - (to - from),
    event: { type: 'signed', negative },
  });

  if (operand?.startsWith('[-'))
    return change(start, start + 1, [toPiece(pieceValue(operand).slice(1))], signed);
  return signed ? change(start - 1, start, [], false) : change(start, start, ['−'], true);
}
