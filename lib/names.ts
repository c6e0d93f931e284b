import { chineseNameIn, type Named } from '@/constants/names';

export const pluralOf = ({ name, plural = `${name}s` }: Named): string => plural;

/** Every way to write a currency or a unit, besides its code or label. */
export function spellingsOf(named: Named): string[] {
  const british = [named.name, pluralOf(named)];
  const american = british.map((name) => name.replace(/(met|lit)re/, '$1er').replace('tonne', 'ton'));
  const chinese = chineseNameIn(named.chinese);
  return [...british, ...american, chinese, named.chineseName ?? chinese, ...(named.signs ?? [])];
}

/** A name without the differences that do not change it: case, width, and the two ways to write 台. */
export const fold = (text: string): string => text.normalize('NFKC').toLowerCase().replaceAll('臺', '台');
