import { isRefusal, type Refusal } from '@/lib/expression/refusals';
import { isOperator, type Tokens } from '@/lib/expression/tokens';
import { partsOf, type AmountParts } from './amountParts';
import { cannotPaste } from './cannotPaste';
import type { Numeral } from './conventions';
import { LETTER, UNSPACED_LETTER } from './letters';
import { isNumeral, isWordOrMark, marksOf, textOf, type Lexeme, type Lexemes } from './lexemes';
import { isMoney, type Mark } from './marks';
import { numeralAt, readNumbers } from './numbers';
import type { Pasted, Target } from './pasted';
import { SCALE_SIGN } from './scales';
import { signOf } from './signs';
import { CLOSING_PUNCTUATION, SUFFIX } from './vocabulary';
import {
  bracketsIn,
  changeIn,
  isQualifier,
  labelMarks,
  marksNamed,
  scaleWithin,
  tooManyWords,
  unknownBracket,
} from './words';

/** One amount, whose digits are still to be read. */
export interface FoundAmount extends AmountParts {
  sign: Tokens;
  numeral: Numeral;
  isPercent: boolean;
}

/** A star is as often a footnote's. */
const isSumSymbol = ({ token, text }: Lexeme): boolean => token !== undefined && text !== '*';

/** A minus that starts a word, unlike a hyphen within one, may be the amount's sign. */
function signsWord({ token, gap }: Lexeme, index: number, words: Lexemes): boolean {
  return token === '−' && (gap !== undefined || !isWordOrMark(words[index - 1])) && !words[index + 1]?.gap;
}

/** Whether the symbols around an amount are a sum's, not a sentence's: `×3`, `$5 +`, `2)`, `−about $5`. */
function isPartOfSum({ before, after }: AmountParts): boolean {
  const around = [...before, ...after];
  const isWordless = around.some(isSumSymbol) && !around.some(isWordOrMark);
  const waits = after.slice(-1).some((last) => isSumSymbol(last) && last.token !== ')');
  return isWordless || waits || before.some(signsWord) || isOperator(before.at(-1)?.token);
}

/** Words may lead up to an amount if they end in a colon, or if it has a currency or a unit. */
function strayBefore({ before, core }: AmountParts, { text, mark }: Numeral): Refusal | undefined {
  const last = before.at(-1);
  if (!last || last.text === ':') return undefined;
  // Chinese does not group by spaces, so 紅茶 2 120元 is a quantity and a price.
  if (isNumeral(core[0]) && UNSPACED_LETTER.test(last.text) && /\d [1-9]/.test(text))
    return cannotPaste(text, 'severalNumbers');
  // A word between a currency and its number may be a scale.
  const isCutOff = isMoney(mark) && marksOf(core).length === 0 && last.token !== ')';
  return mark && !isCutOff ? undefined : cannotPaste(textOf(before), 'wordsBefore');
}

/** A bracket that starts with a lone letter is algebra: `2(a+b)`. */
const startsAside = (lexeme?: Lexeme): boolean =>
  lexeme?.kind === 'mark' ||
  (lexeme?.kind === 'word' && (lexeme.text.length > 1 || !LETTER.test(lexeme.text)));

/** Punctuation, brackets and suffixes may follow any amount. Other words need something to part them from its digits. */
function strayAfter({ before, core, after }: AmountParts, numeral: Numeral): Refusal | undefined {
  const isPrice = numeral.mark ? isMoney(numeral.mark) : SCALE_SIGN.test(numeral.text);
  if (isMoney(core.at(-1)?.mark)) return undefined;
  // 5! may be a factorial.
  if (after[0]?.text === '!' && before.length === 0 && /^\d+$/.test(textOf(core)))
    return cannotPaste('!', 'notANumber');

  let depth = before[0]?.token === '(' ? 1 : 0;
  const outside = depth;
  for (const [index, { kind, text, token, gap }] of after.entries()) {
    if (token === '(' && startsAside(after[index + 1])) depth++;
    else if (token === ')' && depth > 0) depth--;
    else if (depth <= outside && !CLOSING_PUNCTUATION.test(text)) {
      const isSuffix = SUFFIX.test(text);
      const parts = isPrice && (isSuffix || text === '/' || text === '+');
      if (parts || (numeral.mark && gap === 'break')) return undefined;
      if (kind === 'symbol' && !token) return cannotPaste(text, 'notANumber');
      if (!isSuffix) return cannotPaste(textOf(after.slice(index)), 'wordsAfter');
    }
  }
  return undefined;
}

/**
 * Finds the amount in a text or a cell; undefined if it is not one amount. A list gives the marks
 * that it has `inherited` from other cells, and then the words before it are an item's name.
 */
export function findAmount(
  lexemes: Lexemes,
  { notation }: Target,
  inherited?: readonly Mark[],
): FoundAmount | Refusal | undefined {
  const parts = partsOf(lexemes);
  if (!parts || isPartOfSum(parts)) return undefined;
  const { before, core, after } = parts;
  const isPercent = core.some(({ token }) => token === '%');
  const sign = isPercent && notation.integer ? undefined : signOf(parts, notation.radix);
  if (!sign || isRefusal(sign)) return sign;

  const isName = inherited && !isQualifier(before);
  const label = isName ? [] : before;
  const own = marksOf(core);
  const isBare = own.length === 0;
  const changed =
    [before, core.filter(isWordOrMark), after].map(tooManyWords).find(Boolean) ??
    changeIn(isName ? lexemes.slice(before.length - 1) : lexemes) ??
    (isBare ? scaleWithin([...label, ...after]) : undefined) ??
    unknownBracket(label);
  if (changed) return changed;

  // After an amount, a unit is its own only in a bracket, and a currency anywhere.
  const named = [label, ...bracketsIn(after)].flatMap(isBare ? labelMarks : marksNamed);
  const marks = [...own, ...named, ...marksNamed(after).filter(isMoney), ...(inherited ?? [])];
  const numeral = numeralAt(lexemes, lexemes.findIndex(isNumeral), marks);
  if (isRefusal(numeral)) return numeral;
  const stray = strayAfter(parts, numeral) ?? strayBefore(parts, numeral);
  return stray ?? { ...parts, sign, numeral, isPercent };
}

/** Undefined if the text is not one amount. */
export function readOneAmount(lexemes: Lexemes, target: Target): Pasted | Refusal | undefined {
  const amount = findAmount(lexemes, target);
  if (!amount) return undefined;
  // On Base, the start of a word after the digits may have passed for more of them.
  if (isRefusal(amount))
    return target.notation.integer && amount.reason === 'wordsAfter'
      ? cannotPaste(textOf(lexemes), 'notWhole')
      : amount;
  const { sign, numeral, isPercent } = amount;
  const read = readNumbers([numeral], target);
  if (isRefusal(read)) return read;
  return { tokens: [...sign, ...read.numbers.flat(), ...(isPercent ? ['%'] : [])], mark: read.mark };
}
