/** What a currency or a unit is called. Search, paste and speech all start from this. */
export interface Named {
  /** In English, as it stands within a sentence. */
  name: string;
  /** If that is not the name and an s. */
  plural?: string;
  /** What it is, where its name does not say. */
  gloss?: string;
  /** As it is said in Taiwan, with `#` for the amount. */
  chinese: string;
  /** As it is written on a screen, if that is not the name within `chinese`. */
  chineseName?: string;
  /** What else stands for it beside an amount: signs, short forms and everyday names. Others may share one. */
  signs?: readonly string[];
}

/** The name in a Chinese phrase for an amount: 新台幣 in `新台幣#元`. */
export const chineseNameIn = (phrase: string): string => phrase.replace(/#元$|#/, '');
