import { ENGLISH, type Words } from '@/constants/words/en';
import type { Outcome } from '@/lib/expression/evaluate';
import type { Refusal } from '@/lib/expression/refusals';

export const currentWords = (): Words => ENGLISH;

/** An outcome's value, written by `write`, or its fault's message. */
export const outcomeText = <T>(
  { value, fault }: Outcome<T>,
  write: (value: T) => string,
  words: Words,
): string => (fault ? words.reasons[fault] : write(value));

/** Empty for a refusal that needs no words. */
export function refusalText({ reason, details }: Refusal): string {
  let next = 0;
  return currentWords().reasons[reason].replace(/#/g, () => details[next++] ?? '');
}
