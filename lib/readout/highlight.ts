import type { Language } from './language';

/**
 * Which digit a character-mode text starts with, counted from its last digit, which is 0. A result
 * ends its utterance, so that count also finds the digit on the display.
 */
export function spokenDigit(text: string, { digits, pause }: Language): number | undefined {
  const [current = '', ...later] = text.replaceAll(pause, ' ').trim().split(' ');
  return digits.includes(current) ? later.filter((word) => digits.includes(word)).length : undefined;
}

/** Where in a shown number the digit stands that has `fromEnd` digits after it; -1 if none does. */
export function digitPosition(shown: string, fromEnd: number): number {
  return [...shown.matchAll(/\d/g)].at(-1 - fromEnd)?.index ?? -1;
}
