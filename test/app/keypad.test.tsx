import { Platform, View } from 'react-native';
import { calculator } from '@/state/calculator';
import {
  byId,
  fireEvent,
  launch,
  setAppState,
  settle,
  text,
  touch,
  touchKey,
  type,
} from '@/test/support/app';

const mockRenders = [];
function mockCounted(path, name) {
  const actual = jest.requireActual(path);
  return { [name]: (props) => (mockRenders.push(name), actual[name](props)) };
}
jest.mock('@/components/keypad/KeyCap', () => mockCounted('@/components/keypad/KeyCap', 'KeyCap'));
jest.mock('@/components/keypad/Keypad', () => mockCounted('@/components/keypad/Keypad', 'Keypad'));
// The history's list and each of its rows call this as they render.
jest.mock('@/components/ui/useFocusWhen', () => mockCounted('@/components/ui/useFocusWhen', 'useFocusWhen'));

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

describe('at the edges of the screen', () => {
  const AT = {
    clear: [20, 325],
    backspace: [380, 325],
    7: [20, 425],
    1: [20, 525],
    plus: [380, 525],
    5: [150, 475],
  };
  const finger = (name, identifier = 0, slid = 0) => ({
    identifier,
    pageX: AT[name][0] + slid,
    pageY: AT[name][1],
  });

  const isAndroid = Platform.OS === 'android';

  describe.each(isAndroid ? ['clear', 'backspace', '7'] : ['clear'])('a swipe that starts on %s', (name) => {
    const inward = name === 'backspace' ? -1 : 1;
    const slide = (handler, distance) => touch(key(name), handler, finger(name, 0, distance * inward), []);

    test.each([
      ['is cancelled', () => slide('onTouchCancel', 6)],
      ['is never cancelled', () => {}],
      ['ends within the key', () => slide('onTouchEnd', 50)],
      ['leaves the app, and ends later', () => setAppState('background').then(() => slide('onTouchEnd', 0))],
    ])('and %s presses nothing', async (_how, finish) => {
      await type('123');
      touch(key(name), 'onTouchStart', finger(name), [finger(name)]);
      slide('onTouchMove', 6);
      await finish();
      await settle(2000);
      await type('4');
      expect(text('calculator-expression')).toBe('1,234');
    });
  });

  test('a held backspace repeats, except on Android, where it may be a lost Back swipe', async () => {
    await type('123456');
    touch(key('backspace'), 'onTouchStart', finger('backspace'), [finger('backspace')]);
    await settle(550);
    touch(key('backspace'), 'onTouchEnd', finger('backspace'), []);
    expect(text('calculator-expression')).toBe(isAndroid ? '12,345' : '123');
  });

  test('a tap that rolls a little acts, on Android when it lifts', () => {
    touch(key(7), 'onTouchStart', finger(7), [finger(7)]);
    expect(text('calculator-expression')).toBe(isAndroid ? '' : '7');
    touch(key(7), 'onTouchEnd', finger(7, 0, 12), []);
    expect(text('calculator-expression')).toBe('7');
  });

  test('overlapping thumbs count in the order that they land, whichever lifts first', () => {
    const [one, plus, five] = [finger(1), finger('plus', 1), finger(5, 2)];
    const target = (name) => key(Platform.OS === 'android' ? 1 : name);
    touch(key(1), 'onTouchStart', one, [one]);
    touch(target('plus'), 'onTouchStart', plus, [one, plus]);
    touch(target(5), 'onTouchStart', five, [one, plus, five]);
    touch(target(5), 'onTouchEnd', five, [one, plus]);
    touch(target('plus'), 'onTouchEnd', plus, [one]);
    touch(key(1), 'onTouchEnd', one, []);
    expect(text('calculator-expression')).toBe('1+5');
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

test.each([
  ['lifts', (finger) => touch(key('backspace'), 'onTouchEnd', finger, [])],
  ['is cancelled', (finger) => touch(key('backspace'), 'onTouchCancel', finger, [])],
  ['leaves the key', (finger) => touch(key('backspace'), 'onTouchMove', { ...finger, pageY: 280 }, [finger])],
  ['is lost with the app', () => setAppState('inactive')],
])('holding backspace repeats until the finger %s', async (_how, end) => {
  await type('123456789');
  const finger = { identifier: 0, pageX: 350, pageY: 325 };
  touch(key('backspace'), 'onTouchStart', finger, [finger]);
  await settle(550);
  await end(finger);
  await settle(1000);
  expect(text('calculator-expression')).toBe('123,456');
});

test('a digit renders neither the keypad nor the history again', async () => {
  await type('1 + 1 =');
  expect(new Set(mockRenders.splice(0))).toEqual(new Set(['Keypad', 'KeyCap', 'useFocusWhen']));
  await type('789');
  expect([text('calculator-result'), mockRenders]).toEqual(['789', []]);
});
