import { isOutside } from '@/scripts/browserSetup';
import { englishIn } from '@/test/support/chinese';
import { expect, test } from './app';
import { open } from './voice';

test.use({ locale: 'zh-TW', viewport: { width: 320, height: 548 } });

/** Runs in the page: all that is written or named, and any text that its box cuts. */
function wordsOnPage() {
  const elements = [...document.body.querySelectorAll(':not(script, noscript)')];
  const ownText = (element) => [...element.childNodes].map((node) => node.data ?? '').join('');
  return {
    words: elements
      .flatMap((element) => [ownText(element), element.ariaLabel, element.ariaValueText, element.placeholder])
      .join(' '),
    cut: elements
      .filter((element) => element.clientWidth > 1 && element.scrollWidth > element.clientWidth + 1)
      .map(ownText)
      .filter(Boolean),
  };
}

test('every screen, sheet and kind of message is in Chinese, and whole', async ({ app, page }) => {
  async function shows(text) {
    await expect(page.getByText(text).last()).toBeVisible();
    const { words, cut } = await page.evaluate(wordsOnPage);
    expect([text, englishIn(words), cut]).toEqual([text, [], []]);
  }
  const tapAndSee = (ids, text) => app.tap(...ids.split(' ')).then(() => shows(text));
  const typeAndSee = (keys, text) => page.keyboard.type(keys).then(() => shows(text));
  const pasteAndSee = (copied, text) => app.paste(copied).then(() => shows(text));

  await page.route(isOutside, (route) => route.abort('failed'));
  await open(app, undefined, { voices: ['en-US'] });
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-TW');
  await shows('最近 8 筆計算');
  await typeAndSee('680-15%=', '15% 是 0.15');
  await typeAndSee('1+2+', '小計');
  await typeAndSee('1/0=', '不能除以 0');
  await pasteAndSee('€1.234', '千分位或小數');
  await tapAndSee('calculator-key-clear calculator-speak', '沒有中文語音');
  await tapAndSee('calculator-key-clear history-clear', '要清除紀錄嗎');
  await tapAndSee('sheet-close history-more', '帶入算式');
  await tapAndSee('history-copy', '已複製');
  await tapAndSee('history-more history-delete', '已刪除 1 筆紀錄');
  await pasteAndSee('1\n2\n4', '已貼上 3 筆');
  await app.id('calculator-edit').press('Shift+Enter');
  await shows('複製結果');

  await tapAndSee('sheet-close tab-currency currency-retry', '匯率服務沒有回應');
  await page.unrouteAll();
  await tapAndSee('currency-retry', '匯率更新於');
  await pasteAndSee('฿25', '沒有 THB 的匯率');
  await tapAndSee('currency-flag-TWD', '南非幣');
  await app.id('picker-search').fill('沒');
  await shows('找不到符合的項目');

  await app.tap('sheet-close', 'tab-base');
  await typeAndSee('7/2', '整數除法');
  await app.tap('tab-units');
  for (const [category, unit] of Object.entries({
    speed: '公里/小時',
    weight: '台斤',
    volume: '英制加侖',
    area: '英畝',
    length: '英里',
  })) {
    await tapAndSee(`units-category-${category} units-to`, unit);
    await app.tap('sheet-close');
  }

  await app.tap('tab-settings', 'setting-theme-custom');
  await app.id('palette-displayText').fill('eee');
  await app.id('palette-accent').fill('紅');
  await page.keyboard.press('Enter');
  await shows('不是色碼');
  await tapAndSee('palette-pick-accent', '強調色');
  await tapAndSee('sheet-close palette-reset', '已重設配色');

  await page.setViewportSize({ width: 360, height: 400 });
  await tapAndSee('tab-calculator history-open', '最近 8 筆計算');
});
