import type { Named } from './names';

export interface Currency extends Named {
  flag: string;
  /** Where it is used, and other words that only a search takes. */
  places: string;
  /** How prices are written at home, if not as 1,234.56: as 1.234,56, or whole, as 1.234. */
  prices?: 'comma' | 'whole';
}

const LIST = {
  AUD: {
    flag: '🇦🇺',
    name: 'Australian dollar',
    chinese: '澳幣#元',
    signs: ['A$', 'AU$', '$', 'dollar', 'dollars', '澳元', '澳币'],
    places: 'Australia 澳洲 澳大利亚',
  },
  BRL: {
    flag: '🇧🇷',
    name: 'Brazilian real',
    plural: 'Brazilian reais',
    chinese: '#巴西里爾',
    signs: ['R$', 'reais', '巴西里尔', '巴西雷亚尔'],
    places: 'Brazil',
    prices: 'comma',
  },
  CAD: {
    flag: '🇨🇦',
    name: 'Canadian dollar',
    chinese: '加幣#元',
    signs: ['C$', 'CA$', '$', 'dollar', 'dollars', '加元', '加币'],
    places: 'Canada 加拿大',
  },
  CHF: {
    flag: '🇨🇭',
    name: 'Swiss franc',
    chinese: '#瑞士法郎',
    signs: ['Fr', 'Fr.', 'franc', 'francs', '瑞郎'],
    places: 'Switzerland',
  },
  CNY: {
    flag: '🇨🇳',
    name: 'Chinese yuan',
    plural: 'Chinese yuan',
    chinese: '人民幣#元',
    signs: ['RMB', 'CN¥', '¥', '元', '塊', '块', 'yuan', 'renminbi', '人民币'],
    places: 'China 中國 大陸 中国 大陆',
  },
  DKK: {
    flag: '🇩🇰',
    name: 'Danish krone',
    plural: 'Danish kroner',
    chinese: '#丹麥克朗',
    signs: ['kr', 'kr.', '丹麦克朗'],
    places: 'Denmark',
    prices: 'comma',
  },
  EUR: {
    flag: '🇪🇺',
    name: 'euro',
    chinese: '#歐元',
    signs: ['€', '欧元'],
    places:
      'Europe Eurozone Austria Belgium Bulgaria Croatia Cyprus Estonia Finland France Germany Greece Ireland Italy Latvia Lithuania Luxembourg Malta Netherlands Portugal Slovakia Slovenia Spain 歐洲 歐盟 法國 德國 義大利 西班牙 荷蘭 欧洲 欧盟 法国 德国 意大利 荷兰',
    prices: 'comma',
  },
  GBP: {
    flag: '🇬🇧',
    name: 'British pound',
    chinese: '#英鎊',
    signs: ['£', 'pound', 'pounds', '英镑'],
    places: 'UK United Kingdom Great Britain England sterling 英國 英国',
  },
  HKD: {
    flag: '🇭🇰',
    name: 'Hong Kong dollar',
    chinese: '港幣#元',
    signs: ['HK$', '$', '元', 'dollar', 'dollars', '港元', '港币'],
    places: '香港',
  },
  IDR: {
    flag: '🇮🇩',
    name: 'Indonesian rupiah',
    plural: 'Indonesian rupiah',
    chinese: '#印尼盾',
    signs: ['Rp', 'Rp.', 'rupiah'],
    places: 'Indonesia',
    prices: 'whole',
  },
  INR: {
    flag: '🇮🇳',
    name: 'Indian rupee',
    chinese: '#印度盧比',
    signs: ['₹', 'Rs', 'Rs.', 'rupee', 'rupees', '印度卢比'],
    places: 'India',
  },
  JPY: {
    flag: '🇯🇵',
    name: 'Japanese yen',
    plural: 'Japanese yen',
    chinese: '#日圓',
    signs: ['JP¥', '¥', '円', '圓', 'yen', '日幣', '日元', '日圆', '日币', '圆'],
    places: 'Japan 日本',
  },
  KRW: {
    flag: '🇰🇷',
    name: 'South Korean won',
    plural: 'South Korean won',
    chinese: '#韓元',
    signs: ['₩', '원', 'won', '韓圓', '韓幣', '韩元', '韩圆', '韩币'],
    places: 'South Korea 韓國 南韓 韩国 南韩',
  },
  MXN: {
    flag: '🇲🇽',
    name: 'Mexican peso',
    chinese: '#墨西哥披索',
    signs: ['MX$', 'Mex$', '$', 'peso', 'pesos', '墨西哥比索'],
    places: 'Mexico',
  },
  MYR: {
    flag: '🇲🇾',
    name: 'Malaysian ringgit',
    plural: 'Malaysian ringgit',
    chinese: '#馬來西亞令吉',
    signs: ['RM', 'ringgit', '馬幣', '马来西亚令吉', '马币'],
    places: 'Malaysia',
  },
  NOK: {
    flag: '🇳🇴',
    name: 'Norwegian krone',
    plural: 'Norwegian kroner',
    chinese: '#挪威克朗',
    signs: ['kr', 'kr.'],
    places: 'Norway',
    prices: 'comma',
  },
  NZD: {
    flag: '🇳🇿',
    name: 'New Zealand dollar',
    chinese: '紐幣#元',
    signs: ['NZ$', '$', 'dollar', 'dollars', '紐元', '纽币', '纽元', '新西兰元'],
    places: '紐西蘭 纽西兰',
  },
  PHP: {
    flag: '🇵🇭',
    name: 'Philippine peso',
    chinese: '#菲律賓披索',
    signs: ['₱', 'peso', 'pesos', '菲律宾披索', '菲律宾比索'],
    places: 'Philippines',
  },
  SEK: {
    flag: '🇸🇪',
    name: 'Swedish krona',
    plural: 'Swedish kronor',
    chinese: '#瑞典克朗',
    signs: ['kr', 'kr.'],
    places: 'Sweden',
    prices: 'comma',
  },
  SGD: {
    flag: '🇸🇬',
    name: 'Singapore dollar',
    chinese: '新加坡幣#元',
    signs: ['S$', 'SG$', '$', 'dollar', 'dollars', '新幣', '星幣', '新加坡币', '新加坡元', '新币', '星币'],
    places: 'Singapore',
  },
  THB: {
    flag: '🇹🇭',
    name: 'Thai baht',
    plural: 'Thai baht',
    chinese: '#泰銖',
    signs: ['฿', 'baht', 'บาท', '泰幣', '泰铢', '泰币'],
    places: 'Thailand 泰國 泰国',
  },
  TWD: {
    flag: '🇹🇼',
    name: 'New Taiwan dollar',
    chinese: '新台幣#元',
    signs: [
      'NT$',
      'NT',
      'NT.',
      'NTD',
      '$',
      '元',
      '塊',
      '圓',
      'dollar',
      'dollars',
      '台幣',
      '新台币',
      '台币',
      '块',
      '圆',
    ],
    places: '台灣 台湾',
  },
  USD: {
    flag: '🇺🇸',
    name: 'US dollar',
    chinese: '#美元',
    signs: ['US$', '$', 'dollar', 'dollars', '美金'],
    places: 'USA United States of America 美國 美国',
  },
  VND: {
    flag: '🇻🇳',
    name: 'Vietnamese dong',
    plural: 'Vietnamese dong',
    chinese: '#越南盾',
    signs: ['₫', 'đ', 'VNĐ', 'dong', '越幣', '越币'],
    places: 'Vietnam',
    prices: 'whole',
  },
  ZAR: {
    flag: '🇿🇦',
    name: 'South African rand',
    plural: 'South African rand',
    chinese: '南非幣#元',
    signs: ['R', 'rand', '南非币', '南非兰特'],
    places: 'South Africa',
    prices: 'comma',
  },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof LIST;

export const CURRENCIES: Record<CurrencyCode, Currency> = LIST;

/** In alphabetical order. */
export const CURRENCY_CODES = Object.keys(LIST) as CurrencyCode[];

/** Currencies that the app lacks, and that share `$`, `£`, `kr`, `Rs` or `元` with one that it has. */
export const LOOKALIKE_CURRENCIES =
  'ARS BBD BMD BND BSD BZD CLP COP DOP EGP FJD ISK JMD LKR MOP MUR NAD NPR PKR TTD UYU XCD 澳門幣 澳門元 澳门币 澳门元'.split(
    ' ',
  );
