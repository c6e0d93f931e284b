import { test as base, expect } from '@playwright/test';
import { faceOf } from '@/components/keypad/faces';
import { interceptRates, seedRecords } from '@/scripts/browserSetup';
import { serve } from '@/scripts/serve';
import { BUTTONS, keysOf } from '@/test/support/cases';

export { expect };

export const snapshot = (minutesOld = 1) => ({
  base: 'USD',
  rates: { USD: '1', TWD: '32', JPY: '150', INR: '83' },
  fetchedAt: new Date(Date.now() - minutesOld * 60_000).toISOString(),
});

function drive(page, url) {
  const app = {
    page,
    id: (id) => page.getByTestId(id),
    ready: () => page.getByRole('main').waitFor(),
    async open(path = '/', records = {}) {
      await seedRecords(page.context(), records);
      await page.goto(url + path);
      await app.ready();
    },
    async restart() {
      await page.reload();
      await app.ready();
    },
    async tap(...ids) {
      for (const id of ids) await app.id(id).first().tap();
    },
    /** Touches the keys of a script such as `12 × 3 = AC H1`. */
    async type(script, tab = 'calculator') {
      for (const key of keysOf(script)) {
        if (key.endsWith('Number')) await page.keyboard.press(key === 'nextNumber' ? 'ArrowDown' : 'ArrowUp');
        else if (key in BUTTONS) await app.tap(BUTTONS[key]);
        else if (/^H\d/.test(key))
          await app
            .id('history-entry')
            .nth(key[1] - 1)
            .tap();
        else await app.tap(`${tab}-key-${faceOf(key).id}`);
      }
    },
    async paste(text) {
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
      await page.keyboard.press('ControlOrMeta+v');
    },
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    async centre(id, index = 0) {
      const box = await app.id(id).nth(index).boundingBox();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    },
    /** Sends a real touch event. `touchEnd` takes the fingers that lift; the others take all that are down. */
    async touch(type, ...touchPoints) {
      app.devtools ??= await page.context().newCDPSession(page);
      await app.devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    },
    async isInside(part, id) {
      const [inner, outer] = [await part.boundingBox(), await app.id(id).boundingBox()];
      return [
        ['x', 'width'],
        ['y', 'height'],
      ].every(
        ([start, size]) =>
          inner[start] > outer[start] - 1 && inner[start] + inner[size] < outer[start] + outer[size] + 1,
      );
    },
    stopClock: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000),
    /** Needs `page.clock`, which it holds still, so that a busy machine cannot part the two taps. */
    async doubleTap(id, index = 0) {
      await app.id(id).nth(index).tap({ trial: true });
      const { x, y } = await app.centre(id, index);
      await app.stopClock();
      for (let tap = 0; tap < 2; tap++) {
        await page.touchscreen.tap(x, y);
        await page.clock.runFor(150);
      }
      await page.clock.resume();
    },
    async setInsets(insets) {
      await (
        await page.context().newCDPSession(page)
      ).send('Emulation.setSafeAreaInsetsOverride', { insets });
    },
    async hold(id, ms = 900) {
      await app.touch('touchStart', await app.centre(id));
      await page.waitForTimeout(ms);
      await app.touch('touchEnd');
    },
  };
  return app;
}

/** Each test gets the built app with the rates call intercepted, and fails on any console error. */
export const test = base.extend({
  site: [
    async ({ browserName: _unused }, provide) => {
      const site = await serve('dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  errors: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().includes('net::ERR')) errors.push(message.text());
    });
    await provide(errors);
    expect(errors).toEqual([]);
  },
  app: async ({ page, context, site, errors: _watched }, provide) => {
    await interceptRates(context);
    await provide(drive(page, site.url));
  },
});
