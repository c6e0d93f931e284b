export interface Currency {
  name: string;
  flag: string;
}

export const CURRENCIES = {
  AUD: { name: 'Australian dollar', flag: '🇦🇺' },
  BRL: { name: 'Brazilian real', flag: '🇧🇷' },
  CAD: { name: 'Canadian dollar', flag: '🇨🇦' },
  CHF: { name: 'Swiss franc', flag: '🇨🇭' },
  CNY: { name: 'Chinese yuan', flag: '🇨🇳' },
  DKK: { name: 'Danish krone', flag: '🇩🇰' },
  EUR: { name: 'Euro', flag: '🇪🇺' },
  GBP: { name: 'British pound', flag: '🇬🇧' },
  HKD: { name: 'Hong Kong dollar', flag: '🇭🇰' },
  IDR: { name: 'Indonesian rupiah', flag: '🇮🇩' },
  INR: { name: 'Indian rupee', flag: '🇮🇳' },
  JPY: { name: 'Japanese yen', flag: '🇯🇵' },
  KRW: { name: 'South Korean won', flag: '🇰🇷' },
  MXN: { name: 'Mexican peso', flag: '🇲🇽' },
  MYR: { name: 'Malaysian ringgit', flag: '🇲🇾' },
  NOK: { name: 'Norwegian krone', flag: '🇳🇴' },
  NZD: { name: 'New Zealand dollar', flag: '🇳🇿' },
  PHP: { name: 'Philippine peso', flag: '🇵🇭' },
  SEK: { name: 'Swedish krona', flag: '🇸🇪' },
  SGD: { name: 'Singapore dollar', flag: '🇸🇬' },
  THB: { name: 'Thai baht', flag: '🇹🇭' },
  TWD: { name: 'New Taiwan dollar', flag: '🇹🇼' },
  USD: { name: 'US dollar', flag: '🇺🇸' },
  VND: { name: 'Vietnamese dong', flag: '🇻🇳' },
  ZAR: { name: 'South African rand', flag: '🇿🇦' },
} as const satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

/** In alphabetical order. */
export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];
