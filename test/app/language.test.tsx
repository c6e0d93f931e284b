import { act, byId, launch, launchWithVoice, screen, tap, text, type } from '@/test/support/app';
import { englishIn } from '@/test/support/chinese';
import { engine, locale } from '@/test/support/standIns';

test.each([
  ['zh', 'en', '不能除以 0', 'cannot divide by zero', 'plus'],
  ['en', 'zh', 'Cannot divide by 0', '不能除以零', '加'],
])(
  'a phone in %s with its readout in %s keeps both',
  async (languageCode, language, seen, heard, keyName) => {
    locale.setState({ languageCode });
    await launchWithVoice({ language });
    await type('1 ÷ 0 =');
    expect([text('toast'), engine.said.at(-1).text, byId('calculator-key-plus').props['aria-label']]).toEqual(
      [seen, heard, keyName],
    );
  },
);

test('a change of language with no restart reaches every word, and all that a screen reader is told', async () => {
  await launch();
  await type('1 + 1 = 1 ÷ 0');
  for (const id of [
    'tab-currency',
    'tab-base',
    'tab-units',
    'tab-settings',
    'setting-theme-custom',
    'setting-language-zh',
    'tab-calculator',
  ])
    await tap(id);
  act(() => locale.setState({ languageCode: 'zh' }));
  await type('=');

  const told = screen.UNSAFE_root.findAll(({ type: host }) => typeof host === 'string').flatMap(
    ({ props, children }) => [
      ...children.filter((child) => typeof child === 'string'),
      ...['aria-label', 'aria-valuetext', 'accessibilityLabel', 'accessibilityHint'].map(
        (name) => props[name],
      ),
      ...(props.accessibilityActions ?? []).map(({ label }) => label),
    ],
  );
  expect([text('calculator-result'), text('toast'), englishIn(told.join(' '))]).toEqual([
    '不能除以 0',
    '不能除以 0',
    [],
  ]);
  expect(told).toEqual(expect.arrayContaining(['逐筆移動', '編輯算式', '觸覺回饋']));
});
