import { ENGLISH, type Words } from '@/constants/words/en';
import { CHINESE } from '@/constants/words/zh';
import { deviceLanguage } from '@/device/locale';
import type { Outcome } from '@/lib/expression/evaluate';
import type { Refusal } from '@/lib/expression/refusals';

export const wordsFor = (language: string | null): Words =>
  language === 'zh' || language === 'yue' ? CHINESE : ENGLISH;

/** Asked anew each time, since Android does not restart the app when its language changes. */
export const currentWords = (): Words => wordsFor(deviceLanguage());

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
