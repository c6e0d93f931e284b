import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { faceOf } from '@/components/keypad/faces';
import { AFTER_START_MS, recordsLoaded } from '@/state/startup';
import { BUTTONS, keysOf } from './cases';
import { phone } from './standIns';
import { forgetMemory, store } from './stores';

export { act, fireEvent, screen, store };

export const HAPTIC = Platform.select({
  ios: { touch: 'light', refusal: 'warning' },
  android: { touch: 'keyboard-tap', refusal: 'long-press' },
});
export const ENGLISH = Platform.select({ ios: 'en-US', android: 'en' });

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export const stored = async (name) => JSON.parse(await AsyncStorage.getItem(`saysum:${name}`))?.data;

/** A phone draws a string only inside a `Text`, which the test renderer does not check. */
const looseStrings = (node) =>
  typeof node === 'string'
    ? [node]
    : node?.type === 'Text'
      ? []
      : (node?.children ?? []).flatMap(looseStrings);

/** Starts the whole app from its routes, with nothing but storage kept from before. */
export async function launch(path = '/', overrides = {}) {
  await forgetMemory();
  recordsLoaded.setState(false);
  renderRouter({ appDir: './app', overrides }, { initialUrl: path });
  await settle();
  await settle(AFTER_START_MS);
  expect(looseStrings(screen.toJSON())).toEqual([]);
}

export async function launchWithVoice(voice, path) {
  await store('voice', { onKeys: true, onResults: true, ...voice });
  await launch(path);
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
  fireEvent.press(typeof target === 'string' ? byId(target) : target, { nativeEvent: {} });
  await settle();
}

/** Sends a touch event as the phone does: to a view, then to each view above it. */
export function touch(view, handler, changed, touches) {
  let stopped = false;
  const event = {
    nativeEvent: { ...changed, changedTouches: [changed], touches },
    stopPropagation: () => (stopped = true),
  };
  act(() => {
    for (let node = view; node && !stopped; node = node.parent) {
      if (typeof node.type === 'string') node.props[handler]?.(event);
    }
  });
}

const finger = { identifier: 0, pageX: 200, pageY: 500 };

export async function holdKey(view, ms) {
  touch(view, 'onTouchStart', finger, [finger]);
  await settle(ms);
  touch(view, 'onTouchEnd', finger, []);
}

export function touchKey(view) {
  touch(view, 'onTouchStart', finger, [finger]);
  touch(view, 'onTouchEnd', finger, []);
}

/** Touches the keys of a script such as `12 × 3 = AC H1`. */
export async function type(script, tab = 'calculator') {
  for (const key of keysOf(script)) {
    if (/^H\d/.test(key))
      fireEvent.press(screen.getAllByTestId('history-entry')[key[1] - 1], { nativeEvent: {} });
    else if (key.endsWith('Number'))
      await holdKey(byId(`${tab}-key-${key === 'nextNumber' ? 'right' : 'left'}`), 500);
    else if (key in BUTTONS) await tap(BUTTONS[key]);
    else touchKey(byId(`${tab}-key-${faceOf(key).id}`));
    await settle(0);
  }
  await settle();
}

export async function longPress(view) {
  fireEvent(view, 'longPress');
  await settle();
}

export async function paste(copied, tab = 'calculator') {
  phone.clipboard = copied;
  await tap(`${tab}-paste`);
}

export async function undo(tab) {
  await longPress(byId(`${tab}-edit`));
  await tap('edit-undo');
}

export const setAppState = (state) =>
  act(async () => phone.appListeners.forEach((listener) => listener(state)));

export const layOutTo = (id, width, height) =>
  fireEvent(byId(id), 'layout', { nativeEvent: { layout: { width, height } } });
