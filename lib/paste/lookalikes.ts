import { Decimal } from '@/lib/expression/amount';
import type { Radix } from '@/lib/expression/notation';
import type { Tokens } from '@/lib/expression/tokens';
import type { Lexed } from './lexemes';

/** Whole numbers that are joined, with no spaces, by one and the same mark. */
const CHAIN = /(?<!\d)\d+([-–/.])\d+(?:\1\d+)+/g;
/** With spaces, only a year of these centuries makes a date. */
const SPACED_DATE = /^(?=.*\b(?:19|20)\d\d\b)\d+( ?[-–/.] )\d+\1\d+$/;
const TIME = /\d:\d\d/;
const PHONE = /^\+\d(?:[ ()-]{0,2}\d){9,}$|^0\d{8,}$/;

const isWithin = (digits: string, most: number): boolean =>
  digits.length <= 2 && Number(digits) >= 1 && Number(digits) <= most;
const isMonthAndDay = (month: string, day: string): boolean => isWithin(month, 12) && isWithin(day, 31);

function isDate([first = '', second = '', third = '', ...more]: string[]): boolean {
  if (more.length > 0) return false;
  // Taiwan counts years from 1912, so 2027 is 116. 100/4/5 is a sum all the same.
  if (first.length === 4 || /^11\d$/.test(first)) return isMonthAndDay(second, third);
  return (
    (third.length === 4 || third.length === 2) &&
    (isMonthAndDay(first, second) || isMonthAndDay(second, first))
  );
}

/** Whether a text holds a date, a time or a phone number, any of which could pass for a sum. */
export function hasDateOrPhone(text: string, radix: Radix): boolean {
  // Most short binary sums have a date's shape, and octal and hex numbers are often zero-padded.
  if (radix === 2) return false;
  if (TIME.test(text) || (radix === 10 && PHONE.test(text))) return true;
  if (SPACED_DATE.test(text)) return isDate(text.split(/\D+/));
  return [...text.matchAll(CHAIN)].some(({ 0: chain, 1: mark = '', index }) => {
    const neighbours = text.charAt(index - 1) + text.charAt(index + chain.length);
    if (/[+−*x×/÷.,%]/i.test(neighbours)) return false;
    return isDate(chain.split(mark)) || /(^|\D)\d{3}\D\d{3}\D\d{4}$|^(\d{4}\D){3}\d{4}$/.test(chain);
  });
}

/** Nobody pads a term with zeros. A part of a date or a phone number may be. */
export const hasPaddedNumber = ({ lexemes }: Lexed): boolean => lexemes.some(({ text }) => /^0\d/.test(text));

/** Whether a difference is really a range: it rises, and has a dash, a mark or a scale, or is `10-20%`. */
export function isRange({ shape, lexemes, text }: Lexed, tokens: Tokens): boolean {
  const isShaped = /^n−n$|^n%−n%$/.test(shape) || (shape === 'n−n%' && /^\d\S+$/.test(text));
  if (!isShaped || lexemes.some((lexeme) => lexeme.text === '−') || !/[^\s\d.,-]/.test(text)) return false;
  const [low = '', high = ''] = tokens
    .join('')
    .replace(/[[\]%]/g, '')
    .split('−');
  return new Decimal(low).lt(high);
}

/** What else a sum could mean, where accounts or shops write its symbols for something else. */
export function otherMeaning({ shape, lexemes: [first], marks, text }: Lexed): string | undefined {
  if (shape.includes('(n)')) return 'an account’s negative';
  if (marks.length === 0) return undefined;
  if (shape === 'n−') return 'a round price or a negative one';
  return shape === 'n÷n' && !first?.isMarked && /\d$/.test(text) ? 'a price for several' : undefined;
}
