import { BILL, mendByEar, numberIn, SLIPPED } from '@/test/support/byEar';
import { expect, test } from './app';
import { hear, open } from './voice';

const VOICE_OFF = { onKeys: false, onResults: false };

for (const [control, after, ms, mend] of [
  ['speak', '98', 500, '⌫ ⌫ 89'],
  ['key-backspace', '98', 500, '⌫ 89'],
  ['key-left', '18.75', 1000, 'hold'],
]) {
  test(`in real time, ${control} ${ms} ms after ${after} mends the wrong amount`, async ({ app, page }) => {
    await open(app, VOICE_OFF, { paced: true });
    await page.keyboard.type(BILL);
    await app.type('S');
    while (numberIn(await hear(page)) !== '310');
    // The page itself waits and presses, so that a busy machine cannot make the listener late.
    await app.id(`calculator-${control}`).evaluate(
      async (target, [count, delay]) => {
        const pause = (time) => new Promise((resolve) => setTimeout(resolve, time));
        while (speechSynthesis.finished.length < count) await pause(5);
        await pause(delay);
        target.click();
      },
      [after === '98' ? 2 : 1, ms],
    );
    expect(await hear(page)).toBe(control === 'key-backspace' ? 'delete eight' : 'plus ninety-eight');
    if (mend === 'hold') {
      await app.hold('calculator-key-backspace');
      expect(await hear(page)).toBe('delete ninety-eight');
    }
    await app.type(`${mend.replace('hold', '89')} =`);
    expect(numberIn(await hear(page))).toBe('2274.45');
    await expect(app.id('history-entry')).toContainText('2,274.45');
  });
}

for (const language of ['en', 'zh']) {
  test(`25 amounts are checked and mended by ear, each in view as it is read, in ${language}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 548 });
    await page.clock.install();
    await open(app, { ...VOICE_OFF, language }, { paced: true });
    await app.paste(SLIPPED);
    await expect(app.id('calculator-expression')).toContainText('4.42');
    await app.stopClock();
    const pause = (ms) => page.clock.runFor(ms);
    async function hearNext() {
      await pause(100);
      for (const marked of await app.id('spoken-number').all())
        expect(await app.isInside(marked, 'calculator-expression')).toBe(true);
      for (;;) {
        const words = await page.evaluate(() => speechSynthesis.finished.shift());
        if (words) return words;
        await pause(200);
      }
    }
    expect(await mendByEar({ type: app.type, hear: hearNext, pause })).toBe('3519.61');
  });
}
