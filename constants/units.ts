import type { Named } from './names';

export const CATEGORIES = ['length', 'speed', 'weight', 'volume', 'area'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Unit extends Named {
  category: Category;
  label: string;
  /** Whether the label is in words, which are translated, as a symbol is not. */
  isWord?: true;
  /** The factor to the SI unit: m, m/s, kg, m³ or m². */
  toBase: string;
}

/** Factors are exact by definition, except km/h and knot (34 digits) and ping, fen and jia. */
const LIST = {
  mm: {
    category: 'length',
    label: 'mm',
    toBase: '0.001',
    name: 'millimetre',
    chinese: '#公釐',
    signs: ['毫米', '公厘'],
  },
  cm: {
    category: 'length',
    label: 'cm',
    toBase: '0.01',
    name: 'centimetre',
    chinese: '#公分',
    signs: ['厘米'],
  },
  m: { category: 'length', label: 'm', toBase: '1', name: 'metre', chinese: '#公尺', signs: ['米'] },
  km: {
    category: 'length',
    label: 'km',
    toBase: '1000',
    name: 'kilometre',
    chinese: '#公里',
    signs: ['千米'],
  },
  in: {
    category: 'length',
    label: 'in',
    toBase: '0.0254',
    name: 'inch',
    plural: 'inches',
    chinese: '#英寸',
    signs: ['吋', '英吋'],
  },
  ft: {
    category: 'length',
    label: 'ft',
    toBase: '0.3048',
    name: 'foot',
    plural: 'feet',
    chinese: '#英尺',
    signs: ['呎', '英呎'],
  },
  yd: {
    category: 'length',
    label: 'yd',
    toBase: '0.9144',
    name: 'yard',
    chinese: '#碼',
    signs: ['yds', '码'],
  },
  mi: { category: 'length', label: 'mi', toBase: '1609.344', name: 'mile', chinese: '#英里', signs: ['哩'] },

  mps: {
    category: 'speed',
    label: 'm/s',
    toBase: '1',
    name: 'metre per second',
    plural: 'metres per second',
    chinese: '每秒#公尺',
    chineseName: '公尺/秒',
  },
  kmh: {
    category: 'speed',
    label: 'km/h',
    toBase: '0.2777777777777777777777777777777778',
    name: 'kilometre per hour',
    plural: 'kilometres per hour',
    chinese: '每小時#公里',
    chineseName: '公里/小時',
    signs: ['kph', 'kmh', 'km/hr', '每小时公里'],
  },
  mph: {
    category: 'speed',
    label: 'mph',
    toBase: '0.44704',
    name: 'mile per hour',
    plural: 'miles per hour',
    chinese: '每小時#英里',
    chineseName: '英里/小時',
    signs: ['每小时英里'],
  },
  knot: {
    category: 'speed',
    label: 'knot',
    isWord: true,
    toBase: '0.5144444444444444444444444444444444',
    name: 'knot',
    chinese: '#節',
    signs: ['kn', 'kt', '节'],
  },

  kg: {
    category: 'weight',
    label: 'kg',
    toBase: '1',
    name: 'kilogram',
    chinese: '#公斤',
    signs: ['kgs', 'kilo', 'kilos', '千克'],
  },
  jin: {
    category: 'weight',
    label: 'jin 台斤',
    isWord: true,
    toBase: '0.6',
    name: 'jin',
    plural: 'jin',
    gloss: 'Taiwanese catty',
    chinese: '#台斤',
    signs: ['catty', 'catties', '斤'],
  },
  mg: { category: 'weight', label: 'mg', toBase: '0.000001', name: 'milligram', chinese: '#毫克' },
  g: { category: 'weight', label: 'g', toBase: '0.001', name: 'gram', chinese: '#公克', signs: ['克'] },
  t: {
    category: 'weight',
    label: 't',
    toBase: '1000',
    name: 'metric tonne',
    chinese: '#公噸',
    signs: ['tonne', 'tonnes', '噸', '公吨', '吨'],
  },
  oz: { category: 'weight', label: 'oz', toBase: '0.028349523125', name: 'ounce', chinese: '#盎司' },
  lb: {
    category: 'weight',
    label: 'lb',
    toBase: '0.45359237',
    name: 'pound',
    chinese: '#磅',
    signs: ['lbs'],
  },
  liang: {
    category: 'weight',
    label: 'liang 台兩',
    isWord: true,
    toBase: '0.0375',
    name: 'liang',
    plural: 'liang',
    gloss: 'Taiwanese tael',
    chinese: '#台兩',
    signs: ['tael', 'taels', '兩', '台两', '两'],
  },

  ml: {
    category: 'volume',
    label: 'mL',
    toBase: '0.000001',
    name: 'millilitre',
    chinese: '#毫升',
    signs: ['cc', 'c.c.'],
  },
  l: { category: 'volume', label: 'L', toBase: '0.001', name: 'litre', chinese: '#公升', signs: ['l', '升'] },
  m3: {
    category: 'volume',
    label: 'm³',
    toBase: '1',
    name: 'cubic metre',
    chinese: '#立方公尺',
    signs: ['立方米'],
  },
  'floz-us': {
    category: 'volume',
    label: 'US fl oz',
    isWord: true,
    toBase: '0.0000295735295625',
    name: 'US fluid ounce',
    chinese: '#美制液量盎司',
    signs: ['fl oz'],
  },
  'cup-us': {
    category: 'volume',
    label: 'US cup',
    isWord: true,
    toBase: '0.0002365882365',
    name: 'US customary cup',
    chinese: '#美制杯',
    signs: ['cup', 'cups'],
  },
  'gal-us': {
    category: 'volume',
    label: 'US gal',
    isWord: true,
    toBase: '0.003785411784',
    name: 'US gallon',
    chinese: '#美制加侖',
    signs: ['gal', 'gallon', 'gallons', '加侖', '美制加仑', '加仑'],
  },
  'gal-uk': {
    category: 'volume',
    label: 'UK gal',
    isWord: true,
    toBase: '0.00454609',
    name: 'imperial gallon',
    chinese: '#英制加侖',
    signs: ['gal', 'gallon', 'gallons', '加侖', '英制加仑', '加仑'],
  },

  m2: {
    category: 'area',
    label: 'm²',
    toBase: '1',
    name: 'square metre',
    chinese: '#平方公尺',
    signs: ['sqm', 'sq m', '平方米', '平米'],
  },
  ping: {
    category: 'area',
    label: 'ping 坪',
    isWord: true,
    toBase: '3.305785',
    name: 'ping',
    plural: 'ping',
    gloss: 'Taiwanese ping',
    chinese: '#坪',
  },
  cm2: {
    category: 'area',
    label: 'cm²',
    toBase: '0.0001',
    name: 'square centimetre',
    chinese: '#平方公分',
    signs: ['平方厘米'],
  },
  ha: { category: 'area', label: 'ha', toBase: '10000', name: 'hectare', chinese: '#公頃', signs: ['公顷'] },
  km2: {
    category: 'area',
    label: 'km²',
    toBase: '1000000',
    name: 'square kilometre',
    chinese: '#平方公里',
    signs: ['sq km', '平方千米'],
  },
  ft2: {
    category: 'area',
    label: 'ft²',
    toBase: '0.09290304',
    name: 'square foot',
    plural: 'square feet',
    chinese: '#平方英尺',
    signs: ['sqft', 'sq ft', '平方呎', '平方英呎', '方呎'],
  },
  acre: {
    category: 'area',
    label: 'acre',
    isWord: true,
    toBase: '4046.8564224',
    name: 'acre',
    chinese: '#英畝',
    signs: ['ac', '英亩'],
  },
  fen: {
    category: 'area',
    label: 'fen 分',
    isWord: true,
    toBase: '969.917',
    name: 'fen',
    plural: 'fen',
    gloss: 'Taiwanese fen',
    chinese: '#分',
  },
  jia: {
    category: 'area',
    label: 'jia 甲',
    isWord: true,
    toBase: '9699.17',
    name: 'jia',
    plural: 'jia',
    gloss: 'Taiwanese jia',
    chinese: '#甲',
  },
} satisfies Record<string, Unit>;

export type UnitId = keyof typeof LIST;

export const UNITS: Record<UnitId, Unit> = LIST;

export const UNIT_IDS = Object.keys(UNITS) as UnitId[];

export interface UnitPair {
  fromUnit: UnitId;
  toUnit: UnitId;
}

/** The units that a category opens with. */
export const FIRST_UNITS: Record<Category, UnitPair> = {
  length: { fromUnit: 'm', toUnit: 'ft' },
  speed: { fromUnit: 'kmh', toUnit: 'mph' },
  weight: { fromUnit: 'kg', toUnit: 'jin' },
  volume: { fromUnit: 'l', toUnit: 'gal-us' },
  area: { fromUnit: 'ping', toUnit: 'm2' },
};
