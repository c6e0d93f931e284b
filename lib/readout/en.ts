import { CURRENCIES } from '@/constants/currencies';
import type { Named } from '@/constants/names';
import { UNITS } from '@/constants/units';
import { groupDigits } from '@/lib/expression/figure';
import { pluralOf } from '@/lib/names';
import { UNREADABLE_IN_ENGLISH } from '@/lib/paste/reasons';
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
    ...UNREADABLE_IN_ENGLISH,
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
    sharedMark: 'choose its currency or unit first',
    otherMark: 'another currency or unit',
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
