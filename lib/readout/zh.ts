import { CURRENCIES } from '@/constants/currencies';
import { chineseNameIn } from '@/constants/names';
import { UNITS } from '@/constants/units';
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

/** Mandarin as it is spoken in Taiwan. */
export const chinese: Language = {
  label: '中文',
  names: { en: 'Chinese', zh: '中文' },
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
    copied: '已複製',
    oldRates: '匯率尚未更新',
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
    noResult: '沒有可複製的結果',
    notCopied: '無法複製',
    noClipboard: '沒有可貼上的內容',
    wouldTouch: '請先按運算符號',
    noNumber: '沒有可貼上的數字',
    notANumber: '不是數字',
    notWhole: '不是整數',
    severalNumbers: '不只一個數字',
    separators: '分隔符號的位置不對',
    otherBase: '不是十進位',
    thousandsOrFraction: '分不清是分位符號還是小數點',
    wholeOrFraction: '分不清是整數還是小數',
    unclearScale: '數字不只一種讀法',
    binOrHex: '分不清是二進位還是十六進位',
    asideOrNegative: '括號可能表示負數',
    roundOrNegative: '分不清是整數價格還是負數',
    dashOrMinus: '分不清是橫線還是負號',
    priceForSeveral: '可能是多件的價格',
    dateOrPhone: '像是日期、時間或電話號碼',
    range: '像是一個範圍',
    discount: '價格帶有折扣',
    mixedMarks: '幣別或單位不一致',
    unitInSum: '算式裡有單位',
    wordsBefore: '數字前面有文字',
    wordsAfter: '數字後面有不認得的文字',
    unknownBracket: '括號裡有不認得的文字',
    partOfUnit: '不認得完整的單位',
    scaleWord: '請寫出完整數字',
    changingWord: '有文字或符號會改變數值',
    tooManyWords: '文字太多',
    listOnBase: '不只一行',
    notAnAmount: '有儲存格不是金額',
    severalColumns: '不只一欄數字',
    rowWithWords: '同一列有文字和數字',
    twoAmounts: '可能是原價和特價',
    ownTotal: '清單裡已有合計',
    partlyMarked: '有些金額沒有幣別或單位',
    sharedCurrency: '請先選擇幣別',
    sharedUnit: '請先選擇單位',
    unknownCurrency: '不支援這個幣別',
    notACurrency: '這是單位，不是幣別',
    notAUnit: '這是幣別，不是單位',
    otherUnit: '單位不同，請先歸零',
    otherCurrency: '幣別不同，請先歸零',
  },
  brackets: { '(': '第#層', ')': '還有#層' },
  spellWhole,
  phrases: {
    percent: '百分之#',
    power: '乘以十的#次方',
    items: '共#筆',
    total: '合計#',
    thatIs: '也就是#',
    faultAfter: '在#後面',
    noRateFor: '#沒有匯率',
  },
  categories: { length: '長度', speed: '速度', weight: '重量', volume: '體積', area: '面積' },
  radixes: { 2: '二進位', 8: '八進位', 10: '十進位', 16: '十六進位' },
  currency: (code) => CURRENCIES[code].chinese,
  unit: (id) => UNITS[id].chinese,
  nameIn: chineseNameIn,
};
