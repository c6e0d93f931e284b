import { CURRENCIES, type CurrencyCode } from '@/constants/currencies';
import { UNITS, type UnitId } from '@/constants/units';
import type { Words } from '@/constants/words/en';
import { fold, spellingsOf } from './names';

/** A row of a picker. */
export interface Option<T> {
  id: T;
  label: string;
  name: string;
  flag?: string;
  /** What else it is found by. */
  keywords: readonly string[];
}

export function currencyOption(id: CurrencyCode, words: Words): Option<CurrencyCode> {
  const currency = CURRENCIES[id];
  return {
    id,
    label: id,
    name: words.nameOf(currency),
    flag: currency.flag,
    keywords: [...spellingsOf(currency), currency.places],
  };
}

export function unitOption(id: UnitId, words: Words): Option<UnitId> {
  const unit = UNITS[id];
  return {
    id,
    label: words.unitLabel(unit),
    name: words.nameOf(unit),
    keywords: [...spellingsOf(unit), unit.label, unit.gloss ?? ''],
  };
}

/** The options that have every word of a query. Those with a word that starts so come first. */
export function search<T>(options: readonly Option<T>[], query: string): readonly Option<T>[] {
  const words = fold(query).match(/\S+/g);
  if (!words) return options;
  const having = (before: string): Option<T>[] =>
    options.filter(({ label, name, keywords }) => {
      const text = fold(['', label, name, ...keywords].join(' '));
      return words.every((word) => text.includes(before + word));
    });
  return [...new Set([...having(' '), ...having('')])];
}
