import type { Named } from '@/constants/names';

export const pluralOf = ({ name, plural = `${name}s` }: Named): string => plural;

/** The name in a Chinese phrase for an amount: 新台幣 in `新台幣#元`. */
export const chineseNameIn = (phrase: string): string => phrase.replace(/#元$|#/, '');

/** Every way to write a currency or a unit, besides its code or label. */
export function spellingsOf(named: Named): string[] {
  const british = [named.name, pluralOf(named)];
  const american = british.map((name) => name.replace(/(met|lit)re/, '$1er').replace('tonne', 'ton'));
  return [...british, ...american, chineseNameIn(named.chinese), ...(named.signs ?? [])];
}

/** A name without the differences that do not change it: case, width, and the two ways to write 台. */
export const fold = (text: string): string => text.normalize('NFKC').toLowerCase().replaceAll('臺', '台');
