import { byId, fireEvent, launch, screen, settle, tap, text, texts, type } from '@/test/support/app';

const firstDigits = () =>
  texts('history-entry')
    .map((entry) => entry[0])
    .join('');

async function deleteEntry(index) {
  await tap(screen.getAllByTestId('history-more')[index]);
  await tap('history-delete');
}

beforeEach(() => launch());

test.each([
  ['1.5 .', 'This number already has a decimal point'],
  ['÷', '“÷” needs a number before it'],
  ['( 2 ) )', 'There is no open bracket to close'],
  ['5 + =', 'Incomplete expression'],
  ['U', 'There is nothing to undo'],
  ['⌫ ←', undefined],
])('%s shows the reason %j', async (script, reason) => {
  await type(script);
  expect(texts('toast')[0]).toBe(reason);
});

test('an error goes once a later change has worked and it has shown for a second, or with its tab', async () => {
  await type('8 ÷ 0 = ⌫ 4 =');
  expect(text('toast')).toBe('Cannot divide by 0');
  await settle(1000);
  expect([text('calculator-result'), texts('toast')]).toEqual(['2', []]);

  await type('÷ 0 =');
  await settle(1500);
  await type('←');
  expect(texts('toast')).toHaveLength(1);
  await tap('tab-base');
  expect(texts('toast')).toEqual([]);
});

test('straight after Delete, either Undo brings entries back to their places, and only then steps the line', async () => {
  await type('1 + 0 = 2 + 0 = 3 + 0 = 12 + 345');
  await deleteEntry(1);
  await deleteEntry(0);
  await tap('toast-undo');
  await type('U');
  expect([firstDigits(), text('calculator-expression')]).toEqual(['321', '12+345']);
  await type('U');
  expect([firstDigits(), text('calculator-expression')]).toEqual(['321', '12+']);
});

test('after a later change, the message’s Undo is gone and Undo leaves history alone', async () => {
  await type('1 + 0 = 2 + 0 = 3 + 0 = 12 +');
  await deleteEntry(0);
  await type('5');
  expect(texts('toast')).toEqual([]);
  await type('U');
  expect([firstDigits(), text('calculator-expression')]).toEqual(['21', '12+']);

  await deleteEntry(0);
  await tap('history-clear');
  await tap('history-clear-confirm');
  expect(texts('toast')).toEqual([]);
  await type('U');
  expect(firstDigits()).toBe('');
});

test('a colour that is set after Reset takes Reset’s Undo away', async () => {
  async function setAccent(colour) {
    fireEvent.changeText(byId('palette-accent'), colour);
    fireEvent(byId('palette-accent'), 'blur');
    await settle();
  }
  await tap('tab-settings');
  await tap('setting-theme-custom');
  await setAccent('f00');
  await tap('palette-reset');
  expect(texts('toast-undo')).toHaveLength(1);
  await setAccent('0f0');
  expect(texts('toast-undo')).toEqual([]);
});
