import axe from 'axe-core';
import { expect, snapshot, test } from './app';

const LONG = '-1234567890123456';
const line = (input) => ({ input, cursor: input.length, evaluated: false });

/** A full history and 16-digit values everywhere. */
const CROWDED = {
  history: Array.from({ length: 8 }, (_, id) => ({
    id: String(id),
    expression: `[${LONG}]×1.0${id}`,
    result: id % 2 ? LONG : '-3.3333333333333333333e-108',
    createdAt: '2027-01-01T00:00:00Z',
  })),
  rates: snapshot(),
  calculator: line('−1234567890123456'),
  currency: { primary: 'USD', secondaries: ['TWD', 'JPY'], recent: [], ...line('12345678901234.56') },
  base: { base: 10, ...line('4294967295÷2') },
  units: { category: 'weight', fromUnit: 'liang', toUnit: 'jin', ...line('1234567890123456') },
};

const HOSTILE = {
  background: '#767676',
  displayText: '#FFFFFF',
  numberKey: '#777777',
  operatorKey: '#FF0000',
  accent: '#787878',
};

/** The taps that lead from each view to the next. */
const VIEWS = [
  ['calculator-copy'],
  ['calculator-key-plus', 'calculator-key-1', 'calculator-key-plus'],
  ['calculator-key-2', 'calculator-key-equals'],
  ['history-clear'],
  ['sheet-close', 'menu'],
  ['sheet-close', 'history-more'],
  ['history-delete'],
  ['calculator-key-minus', 'calculator-key-5', 'calculator-key-percent', 'calculator-speak'],
  ['tab-currency', 'currency-key-1'],
  ['currency-flag-TWD'],
  ['sheet-close', 'tab-base', 'base-key-1'],
  ['tab-units', 'units-key-clear'],
  ['units-to'],
  ['sheet-close', 'tab-settings', 'setting-voice-results'],
  ['setting-theme-custom'],
  ['palette-pick-accent'],
];

for (const [mode, height] of [
  ['light', 844],
  ['dark', 568],
  ['custom', 844],
]) {
  test(`axe finds nothing on any tab or sheet, in ${mode}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height });
    await page.addInitScript(axe.source);
    await app.open('/', { ...CROWDED, theme: { mode, custom: HOSTILE } });
    for (const steps of VIEWS) {
      for (const id of steps)
        await (id === 'menu' ? app.id('calculator-edit').press('Shift+Enter') : app.tap(id));
      // A control that was just pressed is dimmed for a moment, and a sheet slides in.
      await page.waitForTimeout(500);
      const { violations } = await page.evaluate(() => window.axe.run());
      expect(
        violations.map(({ id, nodes }) => [steps.at(-1), id, nodes[0].html, nodes[0].failureSummary]),
      ).toEqual([]);
    }
  });
}

const RESULTS = {
  calculator: 'calculator-result',
  currency: /^currency-value-/,
  base: /^base-value-/,
  units: 'units-result',
};

for (const [width, height, insets, leastKey, historyRows] of [
  [360, 400, { top: 24 }, 32, 0],
  [390, 420, {}, 32, 0],
  [320, 569, { top: 24, bottom: 48 }, 40, 1],
  [320, 568, { top: 20 }, 40, 1],
  [360, 640, { top: 20 }, 44, 1],
  [390, 844, { top: 47, bottom: 34 }, 44, 3],
  [820, 1180, { top: 24, bottom: 20 }, 44, 3],
]) {
  test(`at ${width}×${height}, input, results and keys are whole and on screen together`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.setInsets(insets);
    await app.open('/', CROWDED);
    await page.evaluate(() => document.fonts.ready);
    await expect(
      historyRows ? app.id('history-entry').nth(historyRows - 1) : app.id('history-open'),
    ).toBeInViewport({ ratio: 0.99 });
    const convertersScroll = height - Object.values(insets).reduce((sum, inset) => sum + inset, 0) < 540;

    const tools = {};
    for (const [tab, results] of Object.entries(RESULTS)) {
      await app.tap(`tab-${tab}`);
      await expect(app.id(`${tab}-expression`)).toBeInViewport({ ratio: 0.99 });
      for (const result of (await app.id(results).all()).slice(0, convertersScroll ? 1 : 4)) {
        await expect(result).toBeInViewport({ ratio: 0.99 });
        // Only Base may wrap a value.
        const lines = () =>
          result.evaluate((text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight));
        if (tab !== 'base') await expect.poll(lines).toBeLessThan(2);
      }
      const ad = await app.id('ad-slot').boundingBox();
      expect(ad.height).toBeLessThanOrEqual(50);
      const keys = await app
        .id(new RegExp(`^${tab}-key-`))
        .evaluateAll((all) => all.map((key) => key.getBoundingClientRect().toJSON()));
      expect(keys).toHaveLength(tab === 'base' || tab === 'calculator' ? 24 : 22);
      expect(
        keys.filter(
          (key) => Math.min(key.width, key.height) < leastKey || key.bottom > ad.y || key.right > width,
        ),
      ).toEqual([]);

      await app.paste('€1.234');
      await expect(app.id('toast')).toBeInViewport({ ratio: 0.99 });
      const [display, read] = [
        await app.id(`${tab}-display`).boundingBox(),
        await app.id(`${tab}-speak`).boundingBox(),
      ];
      await expect
        .poll(async () => {
          const toast = await app.id('toast').boundingBox();
          return toast.y + toast.height <= display.y && toast.x + toast.width <= read.x;
        })
        .toBe(true);
      for (const name of ['paste', 'undo', 'speak', 'readout-toggle']) {
        const box = await app.id(`${tab}-${name}`).boundingBox();
        expect([box, box.width >= 44]).toEqual([(tools[name] ??= box), true]);
      }
    }
  });
}

const fontOf = (text) =>
  text.evaluate((node) => {
    const { fontSize, fontFamily, color } = getComputedStyle(node);
    return { size: parseFloat(fontSize), fontFamily, color };
  });

for (const [width, height, answer, money, historyRows] of [
  [390, 763, 72, 40, 3],
  [360, 620, 56, 28, 2],
  [320, 548, 48, 22, 1],
  [360, 400, 32, 22, 0],
]) {
  test(`at ${width}×${height}, the answer is ${answer} pt and converted money ${money}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open('/', { rates: snapshot() });
    await page.keyboard.type('1299*85%+60');
    const preview = await fontOf(app.id('calculator-result'));
    await page.keyboard.type('=');
    const final = await fontOf(app.id('calculator-result'));
    expect(final).toEqual({ size: answer, fontFamily: 'SpaceGrotesk-Bold', color: 'rgb(255, 255, 255)' });
    expect(preview).toEqual({ size: answer, fontFamily: 'SpaceGrotesk-Medium', color: 'rgb(206, 224, 253)' });
    if (historyRows) expect((await app.id('history').boundingBox()).height).toBe(44 * historyRows + 2);

    await page.keyboard.type('100+8%+5');
    await expect(app.id('calculator-note')).toContainText('100×108%');
    expect((await fontOf(app.id('calculator-note'))).size).toBeGreaterThanOrEqual(12);

    await app.tap('tab-currency');
    await page.keyboard.type('25');
    await expect(app.id('currency-rate-TWD')).toHaveText('1 USD = 32');
    expect((await fontOf(app.id('currency-value-TWD'))).size).toBe(money);
    expect((await fontOf(app.id('currency-value-USD'))).size).toBeLessThan(money);
  });
}

test('a tap on a message closes it, and presses nothing under it', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('1.5.');
  const { x, y } = await app.centre('calculator-undo');
  await expect.poll(async () => (await app.id('toast').boundingBox()).y).toBe(2);
  await page.touchscreen.tap(x, y);
  await expect(app.id('toast')).toHaveCount(0, { timeout: 1500 });
  await expect(app.id('calculator-expression')).toHaveText('1.5');
});
