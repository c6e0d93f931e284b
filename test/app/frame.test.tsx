import { AdPlaceholder } from '@/components/frame/AdSlot';
import { byId, launch, screen, tap, text, texts, type } from '@/test/support/app';

let mockBroken;
jest.mock('@/components/units/UnitList', () => ({
  UnitList() {
    if (mockBroken) throw new Error('broken');
    return null;
  },
}));
jest.mock('@/components/frame/AdSlot', () => ({
  ...jest.requireActual('@/components/frame/AdSlot'),
  AdPlaceholder: jest.fn(),
}));

afterEach(() => void AdPlaceholder.mockReset());

test('a render error shows a way back, and loses no data', async () => {
  await launch();
  await type('6 × 7 =');
  mockBroken = true;
  await tap('tab-units');
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  await tap('tab-calculator');
  expect([text('calculator-result'), texts('history-entry')]).toEqual(['42', ['6×7 = 42']]);
  mockBroken = false;
  await tap('tab-units');
  await tap('error-retry');
  expect(text('units-result')).toBe('0');
  console.error.mockClear();
});

test.each([
  ['filled', jest.requireActual('@/components/frame/AdSlot').AdPlaceholder, 'Ad'],
  ['empty', () => null, ''],
  ['failing', () => JSON.parse('{'), ''],
])('the ad slot has one height when it is %s', async (_name, banner, shown) => {
  AdPlaceholder.mockImplementation(banner);
  await launch();
  expect(byId('ad-slot')).toHaveStyle({ height: 32 });
  expect([text('ad-slot'), text('calculator-result')]).toEqual([shown, '0']);
  console.error.mockClear();
});

test('an unknown link opens the Calculator', async () => {
  await launch('/nowhere');
  expect(text('calculator-result')).toBe('0');
});
