import { expect, test } from './app';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('tab-settings', 'setting-theme-custom');
});

test('check 4: red operator keys survive a restart', async ({ app }) => {
  await app.id('palette-operatorKey').fill('f00');
  await app.tap('tab-calculator');
  await app.restart();
  for (const name of ['plus', 'minus', 'times', 'divide']) {
    await expect(app.id(`calculator-key-${name}`)).toHaveCSS('background-color', 'rgb(255, 0, 0)');
  }
});

test('dragging in the picker sets a colour, and Reset restores it', async ({ app, page }) => {
  await app.tap('palette-pick-operatorKey');
  const { x, y } = await app.id('colour-picker').boundingBox();
  await page.mouse.move(x + 60, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 250, y + 100, { steps: 8 });
  await page.mouse.up();
  await expect(app.id('palette-operatorKey')).not.toHaveValue('#DBEAFE');
  await app.tap('sheet-close', 'palette-reset');
  await expect(app.id('palette-operatorKey')).toHaveValue('#DBEAFE');
});

test('opening the picker changes no colour', async ({ app }) => {
  await app.tap('palette-pick-displayText');
  await expect(app.id('colour-picker')).toBeVisible();
  await app.tap('sheet-close');
  await expect(app.id('palette-displayText')).toHaveValue('#0B1120');
});

test('one tap on Reset works while a field is being edited', async ({ app }) => {
  await app.id('palette-background').fill('000');
  await app.id('palette-reset').click();
  await expect(app.id('palette-background')).toHaveValue('#F0F4F8');
});

test('the hue bar colours a picker that starts on white', async ({ app, page }) => {
  await app.tap('palette-pick-numberKey');
  await app.id('colour-picker').hover();
  const { x, y, height } = await app.id('colour-picker').boundingBox();
  await expect(app.id('tap-shield')).toHaveCount(0);
  await page.mouse.move(x + 60, y + height - 16);
  await page.mouse.down();
  await page.mouse.move(x + 125, y + height - 16, { steps: 8 });
  await page.mouse.up();
  // A green.
  await expect(app.id('palette-numberKey')).toHaveValue(/^#[5-9].FF[5-9].$/);
});
