import { isRefusal, refusal, type Refusal } from '@/lib/expression/refusals';
import { countBrackets, endsOperand, isOperator, type Token, type Tokens } from '@/lib/expression/tokens';
import { allOrRefusal, cannotPaste } from './cannotPaste';
import type { Numeral } from './conventions';
import { paddedTerm } from './dates';
import { isNumeral, marksOf, shapeOf, textOf, type Lexeme, type Lexemes } from './lexemes';
import { hasDiscountBadge, otherMeaning } from './lookalikes';
import type { Mark } from './marks';
import { numeralAt, readNumbers } from './numbers';
import type { Pasted, Target } from './pasted';

const TOUCHING = /[n)%][n(]/;
/** A bracket with one number in it is an aside or an area code, not a factor. */
const TOUCHED_ASIDE = /[n)%]\([+−]?n%?\)|\([+−]?n%?\)[n(]|[n%]n|%\(/;

/** Operands may touch only as in algebra: `2(3+4)`, with no space and no currency. */
function hasLooseOperands(lexemes: Lexemes): boolean {
  const shape = shapeOf(lexemes);
  const isSpaced = ({ gap }: Lexeme, index: number): boolean =>
    gap !== undefined && index > 0 && TOUCHING.test(shapeOf(lexemes.slice(index - 1, index + 1)));
  return (
    TOUCHING.test(shape) &&
    (marksOf(lexemes).length > 0 || TOUCHED_ASIDE.test(shape) || lexemes.some(isSpaced))
  );
}

/** Refuses a text that holds more than numbers joined by operators, by the likeliest cause. */
function notASum(lexemes: Lexemes, { notation: { integer, radix } }: Target): Refusal | undefined {
  const text = textOf(lexemes);
  const stray = lexemes.find(({ kind, token }) => kind === 'word' || (kind === 'symbol' && !token));
  if (integer && (stray || lexemes.some(({ token }) => token === '%'))) return cannotPaste(text, 'notWhole');
  if (hasDiscountBadge(lexemes)) return cannotPaste(text, 'discount');
  if (stray) {
    const shape = shapeOf(lexemes);
    if (shape === 'n?n' && /^(?:~|to|[至到])$/.test(stray.text)) return cannotPaste(text, 'range');
    const areSeveral = (stray.kind === 'word' || /[,、;]/.test(stray.text)) && /n[?()%]*n/.test(shape);
    return areSeveral ? cannotPaste(text, 'severalNumbers') : cannotPaste(stray.text, 'notANumber');
  }
  if (!lexemes.some(isNumeral)) return refusal('noNumber');
  return (
    paddedTerm(lexemes, radix) ??
    (hasLooseOperands(lexemes) ? cannotPaste(text, 'severalNumbers') : undefined)
  );
}

/** Each number with its marks: those straight after it, and the others since the number before. */
function numeralsOf(lexemes: Lexemes): Numeral[] | Refusal {
  const found: { index: number; marks: Mark[] }[] = [];
  let waiting: Mark[] = [];
  let marks = waiting;
  lexemes.forEach((lexeme, index) => {
    if (lexeme.mark) marks.push(lexeme.mark);
    else marks = waiting;
    if (!isNumeral(lexeme)) return;
    found.push({ index, marks });
    waiting = [];
  });
  // A mark that no number follows, as in `$5 + €`, must agree all the same.
  const last = found.at(-1);
  if (last) last.marks = last.marks.concat(waiting);
  return allOrRefusal(found, (number) => numeralAt(lexemes, number.index, number.marks));
}

function tokensOf(lexemes: Lexemes, numbers: readonly Tokens[]): Tokens | Refusal {
  const tokens: Token[] = [];
  let next = 0;
  for (const lexeme of lexemes) {
    const { token } = lexeme;
    if (isNumeral(lexeme)) tokens.push(...(numbers[next++] ?? []));
    if (!token) continue;
    const fits = tokens.length > 0 ? endsOperand(tokens.at(-1)) : isOperator(token);
    if (fits || token === '−' || token === '(') tokens.push(token);
    else if (token !== '+') return refusal('needsNumber', token);
  }
  return countBrackets(tokens).stray > 0 ? refusal('nothingToClose') : tokens;
}

/** Reads a plain sum. It may start with an operator, and end unfinished. */
export function readSum(written: Lexemes, target: Target): Pasted | Refusal {
  const { integer } = target.notation;
  // Base takes the full stop of a sentence after a sum too.
  const lexemes = integer && /^[.。,;]$/.test(written.at(-1)?.text ?? '') ? written.slice(0, -1) : written;
  const numerals = notASum(lexemes, target) ?? numeralsOf(lexemes);
  if (isRefusal(numerals)) return numerals;
  const read = readNumbers(numerals, target);
  if (isRefusal(read)) return read;
  const { numbers, mark } = read;
  const tokens = tokensOf(lexemes, numbers);
  if (isRefusal(tokens)) return tokens;

  const other = integer ? undefined : otherMeaning(lexemes, numbers);
  if (other) return cannotPaste(textOf(lexemes), other);
  // 5 m × 3 m is not in metres.
  return mark?.units.length ? cannotPaste(textOf(lexemes), 'unitInSum') : { tokens, mark };
}
