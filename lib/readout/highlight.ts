import type { Language } from './language';

/**
 * Which digit a character-mode text says at `charIndex`, counted from its last digit, which is 0.
 * A result ends its utterance, so that count also finds the digit on the display. Null for any
 * other word.
 */
export function spokenDigit(text: string, charIndex: number, { digits, pause }: Language): number | null {
  const words = text.slice(charIndex).replaceAll(pause, ' ').trim().split(' ');
  const [current = '', ...later] = words;
  return digits.includes(current) ? later.filter((word) => digits.includes(word)).length : null;
}

/** Where in a shown number the digit stands that has `fromEnd` digits after it; -1 if none does. */
export function digitPosition(shown: string, fromEnd: number): number {
  return [...shown.matchAll(/\d/g)].at(-1 - fromEnd)?.index ?? -1;
}
