import type { CurrencyCode } from '@/constants/currencies';
import type { UnitId } from '@/constants/units';
import { groupDigits } from '@/lib/expression/figure';
import type { Language } from './language';

const DIGITS = [...'零一二三四五六七八九'];
const PLACES = ['千', '百', '十', ''];
const SCALES = ['', '萬', '億', '兆'];

/** Spells four digits. Zeros that end them are silent; any other run is one 零. */
function spellGroup(group: string): string {
  const words = [...group].map((digit, place) => {
    if (digit === '0') return '零';
    return `${digit === '2' && place < 2 ? '兩' : DIGITS[Number(digit)]}${PLACES[place]}`;
  });
  return words.join('').replace(/零+$/, '');
}

function spellWhole(digits: string, counting: boolean): string {
  if (counting && digits === '2') return '兩';
  const groups = groupDigits(digits, 4).map((group) => group.padStart(4, '0'));
  const words = groups.map((group, index) => {
    const scale = SCALES[groups.length - 1 - index];
    if (group === '0000') return '零';
    return `${group === '0002' && scale ? '零兩' : spellGroup(group)}${scale}`;
  });
  const spelled = words
    .join('')
    .replace(/零+/g, '零')
    .replace(/^零|零$/g, '');
  return spelled.replace(/^一十/, '十') || '零';
}

const CURRENCY_PHRASES: Record<CurrencyCode, string> = {
  AUD: '澳幣#元',
  BRL: '#巴西里爾',
  CAD: '加幣#元',
  CHF: '#瑞士法郎',
  CNY: '人民幣#元',
  DKK: '#丹麥克朗',
  EUR: '#歐元',
  GBP: '#英鎊',
  HKD: '港幣#元',
  IDR: '#印尼盾',
  INR: '#印度盧比',
  JPY: '#日圓',
  KRW: '#韓元',
  MXN: '#墨西哥披索',
  MYR: '#馬來西亞令吉',
  NOK: '#挪威克朗',
  NZD: '紐幣#元',
  PHP: '#菲律賓披索',
  SEK: '#瑞典克朗',
  SGD: '新加坡幣#元',
  THB: '#泰銖',
  TWD: '新台幣#元',
  USD: '#美元',
  VND: '#越南盾',
  ZAR: '南非幣#元',
};

const UNIT_PHRASES: Record<UnitId, string> = {
  mm: '#公釐',
  cm: '#公分',
  m: '#公尺',
  km: '#公里',
  in: '#英寸',
  ft: '#英尺',
  yd: '#碼',
  mi: '#英里',
  mps: '每秒#公尺',
  kmh: '每小時#公里',
  mph: '每小時#英里',
  knot: '#節',
  mg: '#毫克',
  g: '#公克',
  kg: '#公斤',
  t: '#公噸',
  oz: '#盎司',
  lb: '#磅',
  jin: '#台斤',
  liang: '#台兩',
  ml: '#毫升',
  l: '#公升',
  m3: '#立方公尺',
  'floz-us': '#美制液量盎司',
  'cup-us': '#美制杯',
  'gal-us': '#美制加侖',
  'gal-uk': '#英制加侖',
  cm2: '#平方公分',
  m2: '#平方公尺',
  ha: '#公頃',
  km2: '#平方公里',
  ft2: '#平方英尺',
  acre: '#英畝',
  ping: '#坪',
  fen: '#分',
  jia: '#甲',
};

/** Mandarin as it is spoken in Taiwan. */
export const chinese: Language = {
  label: '中文',
  englishName: 'Chinese',
  tag: 'zh-TW',
  // The Chinese voices of Hong Kong and Macau speak Cantonese.
  voices: [/^(zho?|cmn)\b.*-twn?\b/, /^cmn\b|^zho?\b(?!.*-(hkg?|mo|mac|yue)\b)/],
  regionMatters: true,
  space: '',
  pause: '，',
  digits: DIGITS,
  symbols: {
    '+': '加',
    '−': '減',
    '×': '乘以',
    '÷': '除以',
    '=': '等於',
    '.': '點',
    '(': '左括號',
    ')': '右括號',
    '%': '百分比',
  },
  words: {
    negative: '負',
    positive: '正',
    about: '約',
    lessThan: '小於',
    greaterThan: '大於',
    delete: '刪除',
    edit: '編輯',
    clear: '歸零',
    start: '開頭',
    end: '結尾',
    after: '剛才是',
    fromStart: '從頭括起',
    undo: '復原',
    empty: '空白',
    soFar: '目前',
    voiceOn: '語音開啟',
    entryDeleted: '已刪除這筆紀錄',
    entryRestored: '已復原這筆紀錄',
    historyCleared: '已清除歷史紀錄',
    refused: '無效',
    integerDivision: '整數除法',
  },
  keyNames: {
    ...Object.fromEntries(DIGITS.entries()),
    '±': '正負號',
    clear: '歸零',
    backspace: '刪除',
    left: '游標向左',
    right: '游標向右',
  },
  reasons: {
    divideByZero: '不能除以零',
    malformed: '算式不完整',
    tooLarge: '數字太大',
    tooSmall: '數字太小',
    secondPoint: '已經有小數點',
    needsNumber: '前面要有數字',
    nothingToClose: '沒有左括號',
    nothingToDelete: '沒有可刪除的內容',
    nothingToUndo: '沒有可復原的步驟',
    notAKey: '沒有這個按鍵',
    notADigit: '這個進位制沒有此數字',
    tooLong: '算式太長',
    tooManyDigits: '位數太多',
    noRate: '沒有匯率',
    noClipboard: '沒有可貼上的內容',
    noNumber: '沒有可貼上的數字',
    wouldTouch: '請先按運算符號',
    notANumber: '不是數字',
    notWhole: '不是整數',
    severalNumbers: '不只一個數字',
    severalLines: '不只一行',
    separators: '分隔符號的位置不對',
    ambiguous: '數字有兩種讀法',
    otherBase: '不是十進位',
    dateOrPhone: '像是日期或電話號碼',
  },
  brackets: { '(': '第#層', ')': '還有#層' },
  spellWhole,
  percent: '百分之#',
  power: '乘以十的#次方',
  radixes: { 2: '二進位', 8: '八進位', 10: '十進位', 16: '十六進位' },
  currency: (code) => CURRENCY_PHRASES[code],
  unit: (id) => UNIT_PHRASES[id],
};
