import type { CurrencyCode } from '@/constants/currencies';
import type { Category, UnitId } from '@/constants/units';
import type { InterfaceLanguage } from '@/constants/words/en';
import type { PadKey } from '@/lib/expression/line';
import type { Radix } from '@/lib/expression/notation';
import type { Reason } from '@/lib/expression/refusals';
import type { Operator } from '@/lib/expression/tokens';

type Word =
  | 'negative'
  | 'positive'
  | 'about'
  | 'lessThan'
  | 'greaterThan'
  | 'delete'
  | 'edit'
  | 'clear'
  | 'start'
  | 'end'
  | 'after'
  | 'fromStart'
  | 'undo'
  | 'empty'
  | 'soFar'
  | 'voiceOn'
  | 'entryDeleted'
  | 'entryRestored'
  | 'historyCleared'
  | 'refused'
  | 'copied'
  | 'oldRates'
  | 'integerDivision';

type Phrase = 'percent' | 'power' | 'items' | 'total' | 'thatIs' | 'faultAfter' | 'noRateFor';

/** Everything that the readout knows of one language. In a phrase, `#` stands for the number. */
export interface Language {
  /** Its own name for itself. */
  label: string;
  /** What the interface calls it. */
  names: Record<InterfaceLanguage, string>;
  /** The tag that the speech engine is asked for. */
  tag: string;
  /** Patterns for the tags of voices that can read it, best first. Tags are lower case, with hyphens. */
  voices: readonly RegExp[];
  /** Whether another region's voice may be another spoken language, so that not any will do. */
  regionMatters: boolean;
  /** What stands between words in fluent speech. */
  space: string;
  pause: string;
  /** Zero to nine. */
  digits: readonly string[];
  symbols: Record<Operator | '.' | '(' | ')' | '%' | '=', string>;
  words: Record<Word, string>;
  /** What a screen reader calls the keys that `symbols` lacks. A digit left out goes by its face. */
  keyNames: Partial<Record<PadKey, string>> & Record<'±' | 'clear' | 'backspace' | 'left' | 'right', string>;
  /** Why an edit was refused, or a sum has no result. */
  reasons: Record<Reason, string>;
  /** How many brackets are open, after going in and after coming out. */
  brackets: Record<'(' | ')', string>;
  /** Spells up to 16 digits with no leading zero. `counting` means that a unit's name goes with them. */
  spellWhole(digits: string, counting: boolean): string;
  phrases: Record<Phrase, string>;
  categories: Record<Category, string>;
  radixes: Record<Radix, string>;
  /** The phrase for an amount. `one` means that the amount is exactly one. */
  currency(code: CurrencyCode, one: boolean): string;
  unit(id: UnitId, one: boolean): string;
  /** Its name alone, made from such a phrase. */
  nameIn(phrase: string): string;
}
