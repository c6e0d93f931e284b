import { Platform, View } from 'react-native';
import { calculator } from '@/state/calculator';
import { byId, fireEvent, launch, settle, text, touch, touchKey, type } from '@/test/support/app';

const mockRenders = [];
function mockCounted(path, name) {
  const actual = jest.requireActual(path);
  return { [name]: (props) => (mockRenders.push(name), actual[name](props)) };
}
jest.mock('@/components/keypad/KeyCap', () => mockCounted('@/components/keypad/KeyCap', 'KeyCap'));
jest.mock('@/components/keypad/Keypad', () => mockCounted('@/components/keypad/Keypad', 'Keypad'));
jest.mock('@/components/calculator/HistoryStrip', () =>
  mockCounted('@/components/calculator/HistoryStrip', 'HistoryStrip'),
);

const key = (name) => byId(`calculator-key-${name}`);

beforeEach(async () => {
  // A keypad of 100 by 50 cells, whose top is at 300.
  View.prototype.measure.mockImplementation((report) => report(0, 0, 400, 300, 0, 300));
  await launch();
});

test('500 rapid presses lose and double none', () => {
  const names = Array.from({ length: 500 }, (_, index) =>
    index % 10 === 8 ? 'plus' : String(1 + (index % 7)),
  );
  const views = Object.fromEntries([...new Set(names)].map((name) => [name, key(name)]));
  for (const name of names) touchKey(views[name]);
  expect(calculator.getState().input).toBe(names.join('').replaceAll('plus', '+'));
});

describe('overlapping touches', () => {
  const seven = { identifier: 0, pageX: 50, pageY: 425 };
  const three = { identifier: 1, pageX: 250, pageY: 525 };
  // Android sends every finger to the first one's view.
  const targetOf = (first, own) => (Platform.OS === 'android' ? first : own);

  test('each count once, in the order that they land', () => {
    touch(key(7), 'onTouchStart', seven, [seven]);
    touch(targetOf(key(7), key(3)), 'onTouchStart', three, [seven, three]);
    // iOS repeats the changed touches to each view that they landed on.
    touch(key(3), 'onTouchStart', three, [seven, three]);
    touch(key(7), 'onTouchEnd', seven, [three]);
    touch(key(7), 'onTouchStart', seven, [three, seven]);
    expect(text('calculator-expression')).toBe('737');
  });

  test.each(['calculator-result', 'ad-slot'])('a key works while a thumb rests on %s', (id) => {
    const resting = { identifier: 0, pageX: 50, pageY: 100 };
    touch(byId(id), 'onTouchStart', resting, [resting]);
    touch(targetOf(byId(id), key(3)), 'onTouchStart', three, [resting, three]);
    expect(text('calculator-expression')).toBe('3');
  });
});

test('a screen reader or keyboard activates a key once', () => {
  if (Platform.OS === 'ios') fireEvent(key(5), 'accessibilityTap');
  else fireEvent(key(5), 'click', { nativeEvent: {} });
  fireEvent(key(5), 'click', { nativeEvent: { pointerType: 'touch' } });
  expect(text('calculator-expression')).toBe('5');
});

test('VoiceOver activates the expression at its end', async () => {
  await type('12 + 3 =');
  fireEvent(byId('calculator-edit'), 'accessibilityTap');
  await type('5');
  expect(text('calculator-expression')).toBe('12+35');
});

test('holding backspace repeats until the finger lifts', async () => {
  await type('123456789');
  const finger = { identifier: 0 };
  touch(key('backspace'), 'onTouchStart', finger, [finger]);
  await settle(550);
  touch(key('backspace'), 'onTouchCancel', finger, []);
  await settle(1000);
  expect(text('calculator-expression')).toBe('123,456');
});

test('a digit renders neither the keypad nor the history again', async () => {
  await type('1 + 1 =');
  expect(new Set(mockRenders.splice(0))).toEqual(new Set(['Keypad', 'KeyCap', 'HistoryStrip']));
  await type('789');
  expect([text('calculator-result'), mockRenders]).toEqual(['789', []]);
});
