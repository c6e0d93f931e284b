import type { BrowserContext } from '@playwright/test';

/** Invented rates: the provider forbids passing its own on. */
export const TEST_RATES = { USD: 1, TWD: 32, JPY: 150, INR: 83, EUR: 0.9 };

export const isOutside = (url: URL): boolean => url.hostname !== '127.0.0.1';

/** Answers every request that would leave this machine with a good reply of the rates provider. */
export async function interceptRates(context: BrowserContext): Promise<void> {
  const json = { result: 'success', base_code: 'USD', rates: TEST_RATES };
  await context.route(isOutside, (route) => route.fulfill({ json }));
}

/** Stores records before the app first loads. A reload keeps what the app has saved since. */
export async function seedRecords(context: BrowserContext, records: Record<string, unknown>): Promise<void> {
  await context.addInitScript((seeds) => {
    for (const [name, data] of Object.entries(seeds)) {
      const key = `saysum:${name}`;
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }, records);
}
