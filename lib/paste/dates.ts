import type { Radix } from '@/lib/expression/notation';
import type { Refusal } from '@/lib/expression/refusals';
import { cannotPaste } from './cannotPaste';
import { isDash, isNumeral, textOf, type Lexeme, type Lexemes } from './lexemes';

/** The lengths of the parts of a phone number, and of a card number. */
const DIALLED = /(?:^|,)3,3,4$|^4,4,4,4$/;
const LEAST_INTERNATIONAL_DIGITS = 10;

const isWhole = (lexeme?: Lexeme): boolean => /^\d+\.?$/.test(lexeme?.text ?? '');
const isWithin = (digits: string, most: number): boolean =>
  digits.length <= 2 && Number(digits) >= 1 && Number(digits) <= most;
const isMonthAndDay = (month: string, day: string): boolean => isWithin(month, 12) && isWithin(day, 31);
const digitsIn = (lexemes: Lexemes): string[] => lexemes.flatMap(({ text }) => text.match(/\d+/g) ?? []);

function isDate([first = '', second = '', third = '', ...more]: string[]): boolean {
  if (more.length > 0) return false;
  // Taiwan counts years from 1912, so 2027 is 116. 100/4/5 is a sum all the same.
  if (first.length === 4 || /^11\d$/.test(first)) return isMonthAndDay(second, third);
  return (
    (third.length === 4 || third.length === 2) &&
    (isMonthAndDay(first, second) || isMonthAndDay(second, first))
  );
}

const isDateOrDialled = (parts: string[]): boolean =>
  isDate(parts) || DIALLED.test(parts.map(({ length }) => length).join());

/** Where a run of whole numbers ends that are joined by one and the same slash or dash. */
function chainEnd(lexemes: Lexemes, start: number): number {
  const link = lexemes[start + 1];
  let end = start + 1;
  if (!isWhole(lexemes[start]) || !(isDash(link) || link?.text === '/')) return end;
  while (lexemes[end]?.text === link?.text && isWhole(lexemes[end + 1])) end += 2;
  return end;
}

function isChainALookalike(lexemes: Lexemes, start: number, end: number): boolean {
  const chain = lexemes.slice(start, end);
  const parts = digitsIn(chain);
  // With spaces, only a year of these centuries makes a date.
  if (chain.slice(1).some(({ gap }) => gap))
    return (
      chain.length === lexemes.length && isDate(parts) && parts.some((part) => /^(19|20)\d\d$/.test(part))
    );
  const touching = [
    lexemes[start]?.gap ? undefined : lexemes[start - 1],
    lexemes[end]?.gap ? undefined : lexemes[end],
  ];
  const isInSum = touching.some((lexeme) => /[+−×÷%]/.test(lexeme?.token ?? '') && !isDash(lexeme));
  return !isInSum && isDateOrDialled(parts);
}

function hasChain(lexemes: Lexemes): boolean {
  for (let start = 0; start < lexemes.length; start++) {
    const end = chainEnd(lexemes, start);
    if (end - start < 'n/n/n'.length) continue;
    if (isChainALookalike(lexemes, start, end)) return true;
    start = end - 1;
  }
  return false;
}

/** Parts that dots join are one lexeme. */
const isDotted = (lexeme: Lexeme): boolean =>
  /^\d+(?:\.\d+){2,}\.?$/.test(lexeme.text) && isDateOrDialled(digitsIn([lexeme]));

function isTimeColon({ text, gap }: Lexeme, index: number, lexemes: Lexemes): boolean {
  const minutes = lexemes[index + 1];
  return (
    text === ':' &&
    !gap &&
    isNumeral(lexemes[index - 1]) &&
    !minutes?.gap &&
    /^\d\d/.test(minutes?.text ?? '')
  );
}

function isPhoneNumber([first, ...rest]: Lexemes): boolean {
  if (rest.length === 0) return /^0\d{8,}\.?$/.test(first?.text ?? '');
  const isDialled = ({ text, gap }: Lexeme): boolean => /^[\d\s()]+\.?$/.test(text) || (text === '-' && !gap);
  return (
    first?.text === '+' &&
    isNumeral(rest[0]) &&
    !rest[0]?.gap &&
    rest.every(isDialled) &&
    digitsIn(rest).join('').length >= LEAST_INTERNATIONAL_DIGITS
  );
}

/** Refuses a text with a date, a time or a phone number, any of which could pass for a sum. */
export function dateOrPhone(lexemes: Lexemes, radix: Radix): Refusal | undefined {
  // Most short binary sums have a date's shape, and octal and hex numbers are often zero-padded.
  if (radix === 2) return undefined;
  const isFound =
    hasChain(lexemes) ||
    lexemes.some(isDotted) ||
    lexemes.some(isTimeColon) ||
    (radix === 10 && isPhoneNumber(lexemes));
  return isFound ? cannotPaste(textOf(lexemes), 'dateOrPhone') : undefined;
}

/** Nobody pads a term with zeros. A part of a date or a phone number may be. */
export const paddedTerm = (lexemes: Lexemes, radix: Radix): Refusal | undefined =>
  radix === 10 && lexemes.some(({ text }) => /^0\d/.test(text))
    ? cannotPaste(textOf(lexemes), 'dateOrPhone')
    : undefined;
