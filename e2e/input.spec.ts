import { expect, test } from './app';

test.beforeEach(({ app }) => app.open());

const expression = (app, tab = 'calculator') => app.id(`${tab}-expression`);

for (const by of ['touch', 'mouse', 'keyboard']) {
  test(`500 rapid presses by ${by} lose and double none`, async ({ app, page }) => {
    const names = Array.from({ length: 500 }, (_, index) =>
      index % 4 === 2 ? 'plus' : String(1 + (Math.floor(index / 2) % 9)),
    );
    const places = {};
    for (const name of new Set(names)) places[name] = await app.centre(`calculator-key-${name}`);
    for (const name of names) {
      const { x, y } = places[name];
      if (by === 'keyboard') await page.keyboard.press(name.replace('plus', '+'));
      else await (by === 'touch' ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
    }
    await expect(expression(app)).toHaveText(names.join('').replaceAll('plus', '+'));
  });
}

test('overlapping touches each count once', async ({ app }) => {
  const left = { ...(await app.centre('calculator-key-1')), id: 0 };
  const right = { ...(await app.centre('calculator-key-9')), id: 1 };
  await app.touch('touchStart', left);
  for (let round = 0; round < 3; round++) {
    await app.touch('touchStart', left, right);
    await app.touch('touchEnd', left);
    await app.touch('touchStart', left, right);
    await app.touch('touchEnd', right);
  }
  await app.touch('touchEnd');
  await expect(expression(app)).toHaveText('1,919,191');
  // As a screen reader presses.
  await app.id('calculator-key-5').evaluate((key) => key.click());
  await expect(expression(app)).toHaveText('19,191,915');
});

test('holding backspace repeats, at the key’s outer edge too', async ({ app, page }) => {
  await page.keyboard.type('12345');
  await app.touch('touchStart', { ...(await app.centre('calculator-key-backspace')), x: 370 });
  await expect(expression(app)).toHaveText('');
  await app.touch('touchEnd');
});

test('the keyboard types, evaluates, copies and clears, also after a click', async ({ app, page }) => {
  await app.id('calculator-key-8').click();
  await page.keyboard.press('Enter');
  await expect(expression(app)).toHaveText('8=');
  await page.keyboard.type('x(1.5-3)/50%*2+77');
  for (const key of ['Backspace', 'Enter', 'ControlOrMeta+c', 'Control+1']) await page.keyboard.press(key);
  await expect(expression(app)).toHaveText('8×(1.5−3)÷50%×2+7=');
  await expect.poll(app.clipboard).toBe('-41');
  await page.keyboard.press('Escape');
  await expect(expression(app)).toHaveText('');
});

test('Enter and Space activate a control reached with Tab, once, and its focus shows', async ({
  app,
  page,
}) => {
  await app.id('calculator-key-7').click();
  for (const key of ['Tab', 'Enter', 'Space']) await page.keyboard.press(key);
  await expect(expression(app)).toHaveText('788');
  await expect(app.id('calculator-key-8')).toHaveCSS('outline-style', 'solid');
  await app.id('calculator-readout-toggle').press('Space');
  await expect(app.id('calculator-readout-toggle')).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(app.id('calculator-readout-toggle')).not.toBeChecked();
});

test('the keyboard serves the active tab, and leaves sheets and fields alone', async ({ app, page }) => {
  await page.keyboard.type('1');
  await app.tap('tab-currency', 'currency-key-2', 'currency-flag-TWD');
  await page.keyboard.type('3');
  await app.id('picker-search').pressSequentially('4');
  await page.keyboard.press('Escape');
  await expect(app.id('picker-search')).toBeHidden();
  await expect(expression(app, 'currency')).toHaveText('2');

  await app.tap('tab-base', 'base-select-8');
  await page.keyboard.type('78a.');
  await page.keyboard.press('Enter');
  await expect(expression(app, 'base')).toHaveText('7');
  await expect(expression(app)).toHaveText('1');
  await expect(app.id('calculator-key-1')).toBeHidden();
});

test('Escape closes a sheet at the very moment that its slide ends', async ({ app, page }) => {
  await app.tap('tab-currency');
  await page.evaluate(() =>
    window.addEventListener('animationend', () =>
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' })),
    ),
  );
  await app.tap('currency-flag-TWD');
  await expect(app.id('picker-search')).toHaveCount(0);
});

test('Enter evaluates after a start on Settings, and a character that is no key is refused aloud', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await app.id('tab-calculator').click();
  await expect(app.id('calculator-key-1')).toBeVisible();
  await page.keyboard.type('2^');
  await expect(app.id('toast')).toHaveText('“^” is not a key here');
  await page.keyboard.press('Enter');
  await expect(expression(app)).toHaveText('2=');
});

test('a disabled key says why it does nothing', async ({ app, page }) => {
  await app.tap('tab-base');
  const { x, y } = await app.centre('base-key-a');
  await page.touchscreen.tap(x, y);
  await expect(app.id('toast')).toHaveText('“A” is not a digit in DEC');
  await expect(app.id('base-key-a')).toHaveCSS('opacity', '1');
});

test('on Base, a typed 0x is no multiplication by zero', async ({ app, page }) => {
  await app.tap('tab-base', 'base-select-16');
  await page.keyboard.type('0x1f+10x2+0X1');
  await expect(expression(app, 'base')).toHaveText('1F+10×2+1');
  await expect(app.id('base-value-10')).toHaveText('64');
  await expect(app.id('toast')).toHaveText('“0x” is not a key here');
});

test('Enter picks a search’s only match, and Back closes a sheet with its tab', async ({ app, page }) => {
  await app.tap('tab-currency', 'currency-flag-TWD');
  await app.id('picker-search').fill('eur');
  await page.keyboard.press('Enter');
  await app.tap('currency-flag-EUR');
  await page.goBack();
  await expect(app.id('picker-search')).toHaveCount(0);
});

test('arrows move within a radio group that was reached by keyboard, and the cursor otherwise', async ({
  app,
  page,
}) => {
  await app.tap('tab-base', 'base-select-16');
  await page.keyboard.type('f');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('1');
  await app.id('base-select-2').press('ArrowRight');
  await expect(app.id('base-select-8')).toBeFocused();
  await expect(expression(app, 'base')).toHaveText('37');

  await app.tap('tab-units', 'units-to');
  await app.id('picker-option-mm').press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(app.id('units-to')).toContainText('cm');
});

test('Tab never reaches a tab that was left', async ({ app, page }) => {
  await app.tap('tab-settings', 'tab-base');
  for (let step = 0; step < 45; step++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.dataset.testid ?? '')).not.toMatch(
      /^(calculator|setting)/,
    );
  }
});
