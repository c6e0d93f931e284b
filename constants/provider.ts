export const RATES_URL = 'https://open.er-api.com/v6/latest/USD';

/** The provider's terms require this link, in these words, wherever its rates are shown. */
export const RATES_CREDIT = {
  text: 'Rates By Exchange Rate API',
  url: 'https://www.exchangerate-api.com',
} as const;
