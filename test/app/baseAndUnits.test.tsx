import { byId, launch, restart, screen, tap, text, texts, type } from '@/test/support/app';
import { phone } from '@/test/support/standIns';

const baseRows = () => texts(/^base-value-/);

test('check 9: FF+1 in HEX, and copy of the BIN row', async () => {
  await launch('/base');
  await tap('base-select-16');
  await type('FF + 1', 'base');
  await tap('base-copy-2');
  expect(baseRows()).toEqual(['100000000', '400', '256', '100']);
  expect([phone.clipboard, text('toast')]).toEqual(['100000000', 'Copied']);
});

test('check 10: OCT disables 8, 9 and A–F', async () => {
  await launch('/base');
  await tap('base-select-8');
  for (const digit of '89abcdef') expect(byId(`base-key-${digit}`)).toBeDisabled();
  for (const digit of '01234567') expect(byId(`base-key-${digit}`)).toBeEnabled();
  await type('7 8 A', 'base');
  expect(text('base-expression')).toBe('7');
});

test('Base notes a dropped remainder, shows errors, converts on a change of base and persists', async () => {
  await launch('/base');
  await type('0 − 511 ÷ 0', 'base');
  expect([text('base-note'), baseRows()]).toEqual(['Cannot divide by 0', ['', '', '', '']]);
  await type('2', 'base');
  expect([text('base-note'), text('base-value-2')]).toEqual(['integer division', '−11111111']);
  await tap('base-select-16');
  await restart('/base');
  await tap('base-copy-10');
  expect([text('base-expression'), texts('base-note'), phone.clipboard]).toEqual(['−FF', [], '-255']);
});

test('check 11: 10 ping is 33.05785 m²', async () => {
  await launch('/units');
  await tap('units-category-area');
  await type('10', 'units');
  expect([text('units-from'), text('units-result')]).toEqual([
    expect.stringContaining('ping 坪'),
    '33.05785',
  ]);
  expect(screen.getAllByTestId(/^units-value-/)).toHaveLength(9);
});

test('Units picks, swaps, copies from the list and persists', async () => {
  await launch('/units');
  await tap('units-to');
  await tap('picker-option-cm');
  await type('3 × 4', 'units');
  expect(text('units-result')).toBe('1,200');
  await tap('units-value-mm');
  expect(phone.clipboard).toBe('12000');
  await tap('units-swap');
  await restart('/units');
  expect([text('units-expression'), text('units-result')]).toEqual(['3×4', '0.12']);
  await type('÷ 0', 'units');
  expect(text('units-display')).toMatch(/Cannot divide by 0\W$/);
});
