import { CURRENCY_CODES } from '@/constants/currencies';

/** Matches a whole lexeme that is one of these words or patterns, in any case. */
const oneOf = (...lists: string[]): RegExp =>
  new RegExp(`^(?:${lists.join(' ').replaceAll(' ', '|')})$`, 'i');

const CODE = `(?:${CURRENCY_CODES.join('|')})`;

/** Names of currencies and units that more often mean something else, as nearly all single characters do. */
export const EVERYDAY_NAME = oneOf(
  'in won pound rand dong franc dollar cups? yard foot knot gal ha ac cc mi fr ping fen jia jin liang',
  '[a-zđ원] (?![坪呎円])[\u3400-\u9FFF]',
);

/** Words that multiply an amount, wherever they stand. */
export const SCALE_WORD = oneOf(
  '(?:hundred|thousand|dozen|lakh|lac|crore|cent)s? pence percent [%‰¢] (?:m|b|tr)il[lij]+(?:on|ard|oen)[a-z]*',
  'tausend tsd mio mrd mln mld mn bn mil milliers? ribu juta triệu nghìn',
  `[kmt]${CODE} ${CODE}(?:k|m|mn|bn)`,
  '.*[百佰千仟萬万億亿兆만천억]',
);
/** In the label of a bare number, a scale may stand within a word: `以萬計`. */
export const SCALE_WITHIN = /[千仟萬万億亿兆]/;
/** Scales only beside an amount or its currency, as they are also sizes and units. */
export const SCALE_LETTER = oneOf('[kmbtl] mm mi md cr tn grand');

/** Words and signs that make an amount negative or another number: ▲ in Japanese accounts, raised cents, other scripts' digits. */
export const CHANGING_WORD = oneOf(
  'minus negative moins menos .*(?:[負负減减]|マイナス) [ー▲△▼▽±√^]',
  '[²³¹¼-¾⁰-₉⅐-⅞] .*[٠-٩۰-۹०-९๐-๙].*',
);
/** What a bank writes beside a negative amount. */
export const DEBIT = oneOf('dr');

/** Small change in words, after a currency: `3塊半`. */
export const SMALL_CHANGE = oneOf('[一二三四五六七八九十半]+[角毛]?');

/** What shops write after a price. */
export const SUFFIX = oneOf(
  'each ea apiece per pcm only plus (?:in|ex)(?:c|[ck]l|cluding) ex zzgl tax VAT GST MwSt IVA TTC HT',
  '(?:税[込抜別]|[含未][稅税]).* 整 起 から',
);

/** What follows these is what a price is for, not what it is in. */
export const PER = oneOf('per pro / .*每');

/** Words that make another unit of the one after them. */
export const UNIT_PREFIX = oneOf('sq square cu cubic nautical .*(?:[平立]方|[時时秒分]速|每秒|每小[時时])');

/** What names a list's own total. `Sum` does so only as a name's first word: dim sum is a dish. */
export const TOTAL = oneOf(
  '(?:sub)?totals? due payable',
  '.*(?:[合總总小共][計计]|[總总](?:金?[額额]|[共價价])|[應应實实][付收]).*',
);
export const SUM = oneOf('sum');

export const CLOSING_PUNCTUATION = oneOf('[.。,、;!?*†‡※~…】]');
