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
    { hex: '#12ab34' },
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
  await enterColour('background', '000', 'blur');
  expect(text('palette-warning')).toContain('hard to read');
  await tap('palette-reset');
  expect(screen.queryAllByRole('alert')).toEqual([]);
  expect(byId('palette-background')).toHaveDisplayValue('#F0F4F8');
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
