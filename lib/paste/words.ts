import { refusal, type Refusal } from '@/lib/expression/refusals';
import { cannotPaste } from './cannotPaste';
import { hasMoney, isNumeral, isWordOrMark, textOf, type Lexeme, type Lexemes } from './lexemes';
import { isMoney, otherCurrency, type Mark } from './marks';
import {
  CHANGING_WORD,
  DEBIT,
  EVERYDAY_NAME,
  PER,
  SCALE_LETTER,
  SCALE_WITHIN,
  SCALE_WORD,
  SMALL_CHANGE,
  SUFFIX,
  UNIT_PREFIX,
} from './vocabulary';

/** On each side of an amount. */
const MOST_CHARACTERS = 80;
/** No compound, such as a Chinese name that happens to end in 千. */
const SIMPLE_WORD = /^(?:[a-z]+|百?.)$/i;

const isAloneInBracket = (lexemes: Lexemes, index: number): boolean =>
  /^[([【]$/.test(lexemes[index - 1]?.text ?? '') && /^[)\]】]$/.test(lexemes[index + 1]?.text ?? '');

export const tooManyWords = (words: Lexemes): Refusal | undefined =>
  textOf(words).length > MOST_CHARACTERS ? refusal('tooManyWords') : undefined;

/** The currencies and units that some words name as an amount's own. */
export const marksNamed = (words: Lexemes): Mark[] =>
  words.flatMap(({ mark, text }, index) => {
    if (!mark || PER.test(words[index - 1]?.text ?? '')) return [];
    return EVERYDAY_NAME.test(text) && !isAloneInBracket(words, index) ? [] : mark;
  });

/** The marks that the label of a bare number names. Three capitals that stand out are some currency's code. */
export function labelMarks(label: Lexemes): Mark[] {
  const marks = marksNamed(label);
  const capitals = label.filter(({ kind, text }) => kind === 'word' && /^[A-Z]{2,}$/.test(text));
  const code = capitals.length === 1 ? textOf(capitals) : '';
  return marks.length === 0 && code.length === 3 && !SUFFIX.test(code) ? [otherCurrency(code)] : marks;
}

/** Whether a letter or two stand where a scale would: `5k`, `£1.2m`, `k€`, `USD m`, `(M)`. */
function isScaleLetter({ text, mark }: Lexeme, index: number, lexemes: Lexemes): boolean {
  const [previous, next] = [lexemes[index - 1], lexemes[index + 1]];
  // Between a number and its currency, NT is Vietnamese for a trillion.
  if (isNumeral(previous) && (text === 'NT $' || (text === 'NT' && isWordOrMark(next)))) return true;
  if (!SCALE_LETTER.test(text)) return false;
  if (isMoney(previous?.mark) || (isMoney(next?.mark) && !next?.gap)) return true;
  const isPlaced = isNumeral(previous) || previous?.text === 'in' || isAloneInBracket(lexemes, index);
  return isPlaced && (!mark || hasMoney(lexemes));
}

function isChangingWord({ text, mark }: Lexeme, index: number, lexemes: Lexemes): boolean {
  const next = lexemes[index + 1];
  const followsMoney = isMoney(lexemes[index - 1]?.mark);
  // Before a name, Dr is a doctor.
  if (DEBIT.test(text)) return followsMoney || (next?.kind !== 'word' && next?.text !== '.');
  return !mark && (CHANGING_WORD.test(text) || (followsMoney && SMALL_CHANGE.test(text)));
}

/** Refuses a unit that is only part of the one meant: `sq yd`, `ft/s`, `時速100公里`. A price may be for any unit. */
function partOfUnit(lexemes: Lexemes): Refusal | undefined {
  if (hasMoney(lexemes)) return undefined;
  const words = lexemes.filter((lexeme) => isWordOrMark(lexeme) || lexeme.text === '/');
  const part = words.find(
    ({ mark }, index) =>
      mark && (UNIT_PREFIX.test(words[index - 1]?.text ?? '') || PER.test(words[index + 1]?.text ?? '')),
  );
  return part && cannotPaste(part.text, 'partOfUnit');
}

/** Refuses the first word that makes an amount other than its digits say. */
export function changeIn(lexemes: Lexemes): Refusal | undefined {
  for (const [index, lexeme] of lexemes.entries()) {
    const { text, kind } = lexeme;
    const previous = lexemes[index - 1];
    if (kind === 'number' || (text === '%' && isNumeral(previous))) continue;
    if (SCALE_WORD.test(text) || isScaleLetter(lexeme, index, lexemes)) return cannotPaste(text, 'scaleWord');
    if (isChangingWord(lexeme, index, lexemes)) return cannotPaste(text, 'changingWord');
  }
  return partOfUnit(lexemes);
}

export function scaleWithin(label: Lexemes): Refusal | undefined {
  const scale = label.find(({ kind, text }) => kind === 'word' && SCALE_WITHIN.test(text));
  return scale && cannotPaste(scale.text, 'scaleWord');
}

/** Each closed bracket in some words, with what it holds. */
export function bracketsIn(words: Lexemes): Lexemes[] {
  const brackets: Lexemes[] = [];
  let start = -1;
  words.forEach(({ token }, index) => {
    if (token === ')' && start >= 0) brackets.push(words.slice(start, index + 1));
    if (token === '(' || token === ')') start = token === '(' ? index : -1;
  });
  return brackets;
}

/** A bracket before an amount says what is counted, as in `Weight (lb):`, so it must say something known. */
export function unknownBracket(label: Lexemes): Refusal | undefined {
  const unknown = bracketsIn(label).find((held) => !held.some(({ mark, text }) => mark || SUFFIX.test(text)));
  return unknown && cannotPaste(textOf(unknown), 'unknownBracket');
}

/** Whether words name no item, and only say how to take an amount: `USD`, `萬元`, `(in thousands)`. */
export const isQualifier = (words: Lexemes): boolean =>
  words.every(
    ({ kind, text }) =>
      kind !== 'word' ||
      (SIMPLE_WORD.test(text) && [SCALE_WORD, CHANGING_WORD, DEBIT].some((known) => known.test(text))),
  );
