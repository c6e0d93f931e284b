import { CURRENCIES } from '@/constants/currencies';
import type { Named } from '@/constants/names';
import { UNITS } from '@/constants/units';
import { groupDigits } from '@/lib/expression/figure';
import { pluralOf } from '@/lib/names';
import type { Language } from './language';

const DIGITS = 'zero one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = '- - twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = ['', 'thousand', 'million', 'billion', 'trillion', 'quadrillion'];

function spellGroup(group: string): string {
  const [hundreds = 0, tens = 0, ones = 0] = [...group.padStart(3, '0')].map(Number);
  const rest = tens === 1 ? [TEENS[ones]] : [tens > 0 && TENS[tens], ones > 0 && DIGITS[ones]];
  return [hundreds > 0 && `${DIGITS[hundreds]} hundred`, rest.filter(Boolean).join('-')]
    .filter(Boolean)
    .join(' ');
}

function spellWhole(digits: string): string {
  const groups = groupDigits(digits, 3).map(spellGroup);
  const words = groups.flatMap((group, index) => (group ? [group, SCALES[groups.length - 1 - index]] : []));
  return words.join(' ').trim() || 'zero';
}

const counted = (named: Named, one: boolean): string => `# ${one ? named.name : pluralOf(named)}`;

export const english: Language = {
  label: 'English',
  names: { en: 'English', zh: '英文' },
  tag: 'en-US',
  voices: [/^eng?-usa?\b/, /^eng?\b/],
  regionMatters: false,
  space: ' ',
  pause: ', ',
  digits: DIGITS,
  symbols: {
    '+': 'plus',
    '−': 'minus',
    '×': 'times',
    '÷': 'divided by',
    '=': 'equals',
    '.': 'point',
    '(': 'open parenthesis',
    ')': 'close parenthesis',
    '%': 'percent',
  },
  words: {
    negative: 'negative',
    positive: 'positive',
    about: 'about',
    lessThan: 'less than',
    greaterThan: 'greater than',
    delete: 'delete',
    edit: 'edit',
    clear: 'all clear',
    start: 'start',
    end: 'end',
    after: 'after',
    fromStart: 'from the start',
    undo: 'undo',
    empty: 'empty',
    soFar: 'so far',
    voiceOn: 'voice on',
    entryDeleted: 'entry deleted',
    entryRestored: 'entry restored',
    historyCleared: 'history cleared',
    copied: 'copied',
    oldRates: 'old rates',
    refused: 'not allowed',
    integerDivision: 'integer division',
  },
  keyNames: {
    '±': 'change sign',
    clear: 'AC, all clear',
    backspace: 'backspace',
    left: 'cursor left',
    right: 'cursor right',
  },
  reasons: {
    divideByZero: 'cannot divide by zero',
    malformed: 'incomplete expression',
    tooLarge: 'number too large',
    tooSmall: 'number too small',
    secondPoint: 'second decimal point',
    needsNumber: 'needs a number first',
    nothingToClose: 'no open parenthesis',
    nothingToDelete: 'nothing to delete',
    nothingToUndo: 'nothing to undo',
    notAKey: 'no such key',
    notADigit: 'not a digit in this base',
    tooLong: 'expression too long',
    tooManyDigits: 'too many digits',
    noRate: 'no rate',
    noResult: 'no result to copy',
    notCopied: 'could not copy',
    noClipboard: 'nothing to paste',
    wouldTouch: 'needs an operator first',
    noNumber: 'no number to paste',
    notANumber: 'not a number',
    notWhole: 'not a whole number',
    severalNumbers: 'more than one number',
    separators: 'misplaced separators',
    otherBase: 'another base',
    thousandsOrFraction: 'could be thousands or a fraction',
    wholeOrFraction: 'could be whole or a fraction',
    unclearScale: 'could be more than one amount',
    binOrHex: 'could be binary or hex',
    asideOrNegative: 'the brackets could mean a negative',
    roundOrNegative: 'could be a round price or a negative one',
    dashOrMinus: 'could be a dash or a minus',
    priceForSeveral: 'could be a price for several',
    dateOrPhone: 'looks like a date, a time or a phone number',
    range: 'looks like a range',
    discount: 'a price with a discount',
    mixedMarks: 'mixed currencies or units',
    unitInSum: 'a sum with a unit',
    wordsBefore: 'words before the number',
    wordsAfter: 'unknown words after the number',
    unknownBracket: 'unknown words in brackets',
    partOfUnit: 'only part of the unit is known',
    scaleWord: 'write the number out',
    changingWord: 'a word or sign changes the amount',
    tooManyWords: 'too much text',
    listOnBase: 'several lines',
    notAnAmount: 'a cell is not an amount',
    severalColumns: 'several columns',
    rowWithWords: 'a row of words and numbers',
    twoAmounts: 'could be an old and a new price',
    ownTotal: 'the list has its own total',
    partlyMarked: 'not all have a currency or unit',
    sharedCurrency: 'choose its currency first',
    sharedUnit: 'choose its unit first',
    unknownCurrency: 'unknown currency',
    notACurrency: 'a unit, not a currency',
    notAUnit: 'a currency, not a unit',
    otherUnit: 'another unit, clear the sum first',
    otherCurrency: 'another currency, clear the sum first',
  },
  brackets: { '(': '# open', ')': '# open' },
  spellWhole,
  phrases: {
    percent: '# percent',
    power: 'times ten to the power of #',
    items: '# items',
    total: 'total #',
    thatIs: 'that is #',
    faultAfter: 'after #',
    noRateFor: 'no rate for #',
  },
  categories: { length: 'length', speed: 'speed', weight: 'weight', volume: 'volume', area: 'area' },
  radixes: { 2: 'binary', 8: 'octal', 10: 'decimal', 16: 'hexadecimal' },
  currency: (code, one) => counted(CURRENCIES[code], one),
  unit: (id, one) => counted(UNITS[id], one),
  nameIn: (phrase) => phrase.replace('# ', ''),
};
