import {
  byId,
  fireEvent,
  launch,
  restart,
  screen,
  settle,
  stored,
  tap,
  text,
  type,
} from '@/test/support/app';
import { phone } from '@/test/support/standIns';

let mockPickerLoaded = false;
jest.mock('reanimated-color-picker', () => {
  mockPickerLoaded = true;
  return jest.requireActual('reanimated-color-picker');
});

async function enterColour(field, typed, finish = 'submitEditing') {
  fireEvent.changeText(byId(`palette-${field}`), typed);
  fireEvent(byId(`palette-${field}`), finish);
  await settle();
}

beforeEach(async () => {
  await launch();
  await tap('tab-settings');
});

test('the colour picker’s code runs only once it is opened, and its colour applies', async () => {
  await tap('setting-theme-custom');
  await settle(5000);
  expect(mockPickerLoaded).toBe(false);
  await tap('palette-pick-accent');
  expect(mockPickerLoaded).toBe(true);
  fireEvent(
    screen.UNSAFE_root.find((node) => node.props.onCompleteJS),
    'completeJS',
    { hex: '#12ab34', hsv: 'hsv(133, 89%, 67%)' },
  );
  await settle();
  expect((await stored('theme')).custom.accent).toBe('#12AB34');
});

test('check 4: red operator keys survive a restart', async () => {
  await tap('setting-theme-custom');
  await enterColour('operatorKey', '#FF0000');
  await restart();
  for (const name of ['plus', 'minus', 'times', 'divide']) {
    expect(byId(`calculator-key-${name}`)).toHaveStyle({ backgroundColor: '#FF0000' });
  }
});

test('a bad colour is refused by name, poor contrast is warned of, and Reset undoes both', async () => {
  await tap('setting-theme-custom');
  await enterColour('accent', 'reddish');
  expect(screen.getByText(/“reddish” is not a hex colour/)).toBeOnTheScreen();
  await enterColour('displayText', 'eee', 'blur');
  expect(text('palette-warning')).toContain('hard to read');
  await tap('palette-reset');
  await tap('palette-reset');
  expect(screen.queryAllByRole('alert')).toEqual([]);
  expect(byId('palette-displayText')).toHaveDisplayValue('#0B1120');
  await tap('toast-undo');
  expect(byId('palette-displayText')).toHaveDisplayValue('#EEEEEE');
});

test('Custom starts from the theme in use, and its display text follows the background', async () => {
  await tap('setting-theme-dark');
  await tap('setting-theme-custom');
  expect(byId('palette-background')).toHaveDisplayValue('#0B1120');
  await enterColour('background', '000');
  expect(byId('palette-displayText')).toHaveDisplayValue('#F0F4FF');
  await enterColour('background', 'fff');
  await tap('setting-theme-light');
  await tap('setting-theme-custom');
  expect(['displayText', 'numberKey'].map((field) => byId(`palette-${field}`).props.value)).toEqual([
    '#0B1120',
    '#1A2540',
  ]);
});

test('Dark persists', async () => {
  await tap('setting-theme-dark');
  await restart();
  expect(byId('calculator-key-7')).toHaveStyle({ backgroundColor: '#1A2540' });
});

test('with haptics off, no control vibrates', async () => {
  phone.haptics = [];
  await tap('setting-haptics');
  for (const id of ['setting-theme-dark', 'tab-units', 'units-swap', 'tab-calculator', 'calculator-copy'])
    await tap(id);
  await type('× 1 + = 2 = H1');
  expect(phone.haptics).toEqual([]);
});
