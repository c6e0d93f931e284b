import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { faceOf } from '@/components/keypad/faces';
import { rateStatus } from '@/state/rates';
import { AFTER_START_MS, recordsLoaded } from '@/state/startup';
import { keysOf } from './cases';

export { act, fireEvent, screen };

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export const store = (name, data) =>
  AsyncStorage.setItem(`saysum:${name}`, JSON.stringify({ version: 1, data }));
export const stored = async (name) => JSON.parse(await AsyncStorage.getItem(`saysum:${name}`))?.data;

/** Starts the whole app from its routes, with nothing but storage kept from before. */
export async function launch(path = '/', overrides = {}) {
  recordsLoaded.setState(false);
  rateStatus.setState(rateStatus.getInitialState());
  renderRouter({ appDir: './app', overrides }, { initialUrl: path });
  await settle();
  await settle(AFTER_START_MS);
}

export async function restart(path = '/') {
  await settle();
  screen.unmount();
  await launch(path);
}

const flatten = (node) => (typeof node === 'string' ? node : node.children.map(flatten).join(''));

export const byId = (id) => screen.getByTestId(id);
export const text = (id) => flatten(byId(id));
export const texts = (id) => screen.queryAllByTestId(id).map(flatten);

export async function tap(target) {
  fireEvent.press(typeof target === 'string' ? byId(target) : target);
  await settle();
}

/** Sends a touch event as the phone does: to a view, then to each view above it. */
export function touch(view, handler, changed, touches) {
  const event = { nativeEvent: { ...changed, changedTouches: [changed], touches }, stopPropagation() {} };
  act(() => {
    for (let node = view; node; node = node.parent) {
      if (typeof node.type === 'string') node.props[handler]?.(event);
    }
  });
}

export function touchKey(view) {
  const finger = { identifier: 0 };
  touch(view, 'onTouchStart', finger, [finger]);
  touch(view, 'onTouchEnd', finger, []);
}

/** Touches the keys of a script such as `12 × 3 = AC H1`. */
export async function type(script, tab = 'calculator') {
  for (const key of keysOf(script)) {
    if (/^H\d/.test(key)) fireEvent.press(screen.getAllByTestId('history-entry')[key[1] - 1]);
    else touchKey(byId(`${tab}-key-${faceOf(key).id}`));
  }
  await settle();
}

export async function longPress(view) {
  fireEvent(view, 'longPress');
  await settle();
}
