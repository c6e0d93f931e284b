import { RECEIPT } from '@/test/support/cases';
import { expect, test } from './app';

const expression = (app) => app.id('calculator-expression');

/** The place on screen of the gap before each match of `mark` in the expression. */
const gapsBefore = (app, mark) =>
  expression(app).evaluate((line, sought) => {
    const gaps = [];
    for (const walker = document.createTreeWalker(line, NodeFilter.SHOW_TEXT); walker.nextNode();) {
      for (const { index } of walker.currentNode.data.matchAll(sought)) {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        const { x, y, height } = range.getBoundingClientRect();
        gaps.push({ x, y: y + height / 2 });
      }
    }
    return gaps;
  }, mark);

test('twelve amounts, the result, a history row and all keys show at once, and no key moves', async ({
  app,
}) => {
  await app.setInsets({ top: 47, bottom: 34 });
  await app.open();
  await app.type('1 + 1 = 2 + 2 = 3 + 3 = 4 + 4 =');
  const keypad = await app.id('calculator-keypad').boundingBox();
  await app.paste(RECEIPT.slice(0, 12).join('+'));
  await expect(app.id('calculator-result')).toHaveText('1,938.26');
  expect(await expression(app).evaluate((line) => line.scrollHeight - line.clientHeight)).toBe(0);
  await expect(app.id('history-entry').first()).toBeInViewport({ ratio: 0.99 });
  await expect(app.id('history').getByTestId('scroll-bar')).toBeVisible();
  expect(await app.id('calculator-keypad').boundingBox()).toEqual(keypad);
});

test('a tap on any wrapped row puts the cursor under the finger', async ({ app, page }) => {
  await app.open();
  await app.paste(RECEIPT.join('+'));
  await expect(expression(app)).toContainText('42.42');
  await page.evaluate(() => document.fonts.ready);
  const gaps = await gapsBefore(app, '\\.');
  expect(new Set(gaps.map(({ y }) => y)).size).toBeGreaterThan(3);
  for (const gap of gaps) {
    await page.touchscreen.tap(gap.x - 2, gap.y);
    await expect
      .poll(async () => {
        const cursor = await app.centre('cursor');
        return Math.hypot(cursor.x - gap.x, cursor.y - gap.y);
      })
      .toBeLessThan(3);
  }
});

test('a forgotten term goes in where the finger points', async ({ app, page }) => {
  await app.open();
  await app.type('8.25 + 2.49');
  const [gap] = await gapsBefore(app, '2\\.49');
  await page.touchscreen.tap(gap.x, gap.y);
  await app.type('3.75 +');
  await expect(app.id('calculator-result')).toHaveText('14.49');
});

test('a thumb on the blank of the display leaves a finished sum alone', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('3*45+2*80=');
  const { x, y, height } = await expression(app).boundingBox();
  await page.touchscreen.tap(x + 40, y + height - 12);
  await page.keyboard.type('2*60=');
  await expect(app.id('calculator-result')).toHaveText('120');
});

test('a failed = scrolls its fault into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 548 });
  await app.open();
  await app.paste(RECEIPT.join('+').replace('8.25', '8.25÷0'));
  await expect.poll(() => expression(app).evaluate((line) => line.scrollTop)).toBeGreaterThan(0);
  await app.type('=');
  await expect.poll(() => app.isInside(app.id('cursor'), 'calculator-expression')).toBe(true);
  await app.type('⌫ ⌫');
  await expect(app.id('calculator-result')).toHaveText('3,519.61');
});

test('a double tap inserts one entry, though the line wraps and the rows move', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 763 });
  await page.clock.install();
  await app.open();
  await page.keyboard.type('1000*1234=1+1=1111+2222+3333+4444+');
  const { y } = await app.id('history').boundingBox();
  await app.doubleTap('history-entry', 1);
  await expect(expression(app)).toHaveText('1,111+2,222+3,333+4,444+1,234,000');
  expect((await app.id('history').boundingBox()).y).toBe(y + 44);
});

test('a swipe that starts on AC does nothing, and a tap on it can be undone', async ({ app, page }) => {
  await app.open();
  await app.type('129 + 85');
  const { x, y } = await app.centre('calculator-key-clear');
  for (const [to, end] of [
    [{ x: x + 30, y }, 'touchEnd'],
    [{ x, y: y - 150 }, 'touchEnd'],
    [{ x: x + 2, y }, 'touchCancel'],
  ]) {
    await app.touch('touchStart', { x, y });
    await app.touch('touchMove', to);
    await app.touch(end);
  }
  await app.type('0');
  await expect(expression(app)).toHaveText('129+850');
  await app.type('AC');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(expression(app)).toHaveText('129+850');
});

test('a double tap is one action on an entry, a menu item, a flag and a picker’s option', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await app.type('12 × 3 = AC 100 +');
  await app.doubleTap('history-entry');
  await expect(expression(app)).toHaveText('100+36');
  await app.doubleTap('history-more');
  await app.doubleTap('history-use');
  await expect(expression(app)).toHaveText('12×3');

  await app.tap('tab-currency', 'currency-key-5');
  await app.doubleTap('currency-flag-JPY');
  await app.doubleTap('picker-option-DKK');
  await expect(app.id('currency-expression')).toHaveText('5');
  await expect(app.id('currency-row-DKK')).toBeVisible();
  await app.doubleTap('currency-value-TWD');
  await expect(app.id('currency-expression')).toHaveText('160.00');
});

test('Enter activates an entry reached with Tab only until the user types again', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('7*8=4+');
  while (!(await app.id('history-entry').evaluate((entry) => entry === document.activeElement)))
    await page.keyboard.press('Tab');
  await page.keyboard.type('\n+1\n');
  await expect(app.id('calculator-result')).toHaveText('61');
  await page.keyboard.type('+');
  await app.id('history-entry').last().click();
  await page.keyboard.type(' + 1');
  await expect(expression(app)).toHaveText('61+56+1');
});

test.describe('with a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('a comma is the decimal mark', async ({ app, page }) => {
    await app.open();
    await page.keyboard.type('3,75*4=');
    await expect(app.id('calculator-result')).toHaveText('15');
  });
});
