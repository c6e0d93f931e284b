import { CURRENCIES } from '@/constants/currencies';
import { UNITS } from '@/constants/units';
import { ENGLISH } from '@/constants/words/en';
import { CHINESE } from '@/constants/words/zh';
import { englishIn } from '@/test/support/chinese';
import { LANGUAGES } from './readout/languages';

const sentencesOf = (part) =>
  typeof part === 'object'
    ? Object.values(part).flatMap(sentencesOf)
    : [typeof part === 'function' ? part('1', '2', '3') : part];

test('the Chinese table has no English but what stays, and none of the mainland’s terms', () => {
  const text = sentencesOf(Object.values(CHINESE).filter((part) => typeof part === 'object')).join(' ');
  expect(englishIn(text)).toEqual([]);
  expect(text).not.toMatch(
    /設置|粘貼|剪貼板|剪切板|默認|信息|網絡|屏幕|搜索|保存|撤銷|加載|支持|設備|字符|計算器|自定義/,
  );
});

test('every currency and unit has a Chinese name of its own', () => {
  const names = [CURRENCIES, UNITS].flatMap(Object.values).map(CHINESE.nameOf);
  expect([new Set(names).size, names.filter((name) => !/^[\p{sc=Han}/]+$/u.test(name))]).toEqual([
    25 + 36,
    [],
  ]);
  expect(names).toEqual(expect.arrayContaining(['新台幣', '美元', '公尺', '公尺/秒', '坪']));
});

test.each(Object.entries(ENGLISH.reasons))(
  '%s is short, quotes the same in both languages, and is spoken in words',
  (reason, text) => {
    expect(text.length).toBeLessThanOrEqual(70);
    expect(CHINESE.reasons[reason].split('#')).toHaveLength(text.split('#').length);
    for (const { reasons } of Object.values(LANGUAGES)) expect(reasons[reason]).toMatch(/^[^#\d]+$/);
  },
);
