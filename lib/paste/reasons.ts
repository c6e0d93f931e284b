/** Why a text cannot be read, as the screen says it. Each `#` takes one of the refusal's details. */
export const UNREADABLE_TEXT = {
  noNumber: 'There is no number to paste',
  notANumber: 'Cannot paste: “#” is not a number or an operator',
  notWhole: 'Cannot paste: “#” is not a whole number',
  severalNumbers: 'Cannot paste: “#” is more than one number',
  severalLines: 'Cannot paste: the text holds several lines or cells',
  separators: 'Cannot paste: “#” has misplaced separators',
  ambiguous: 'Cannot paste: “#” is ambiguous, as it could be #',
  otherBase: 'Cannot paste: “#” belongs on the Base tab',
  dateOrPhone: 'Cannot paste: “#” looks like a date, a time or a phone number',
  range: 'Cannot paste: “#” looks like a range',
  mixedMarks: 'Cannot paste: “#” mixes currencies or units',
  unitInSum: 'Cannot paste: “#” is a sum with a unit',
};

export type Unreadable = keyof typeof UNREADABLE_TEXT;

export const UNREADABLE_IN_ENGLISH: Record<Unreadable, string> = {
  noNumber: 'no number to paste',
  notANumber: 'not a number',
  notWhole: 'not a whole number',
  severalNumbers: 'more than one number',
  severalLines: 'several lines',
  separators: 'misplaced separators',
  ambiguous: 'ambiguous number',
  otherBase: 'another base',
  dateOrPhone: 'looks like a date, a time or a phone number',
  range: 'looks like a range',
  mixedMarks: 'mixed currencies or units',
  unitInSum: 'a sum with a unit',
};

export const UNREADABLE_IN_CHINESE: Record<Unreadable, string> = {
  noNumber: '沒有可貼上的數字',
  notANumber: '不是數字',
  notWhole: '不是整數',
  severalNumbers: '不只一個數字',
  severalLines: '不只一行',
  separators: '分隔符號的位置不對',
  ambiguous: '數字有兩種讀法',
  otherBase: '不是十進位',
  dateOrPhone: '像是日期、時間或電話號碼',
  range: '像是一個範圍',
  mixedMarks: '幣別或單位不一致',
  unitInSum: '算式裡有單位',
};
