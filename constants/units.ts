export const CATEGORIES = ['length', 'speed', 'weight', 'volume', 'area'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Unit {
  category: Category;
  label: string;
  name: string;
  /** The factor to the SI unit: m, m/s, kg, m³ or m². */
  toBase: string;
}

const unit = (category: Category, label: string, name: string, toBase: string): Unit => ({
  category,
  label,
  name,
  toBase,
});

/** Factors are exact by definition, except km/h and knot (34 digits) and ping, fen and jia. */
export const UNITS = {
  mm: unit('length', 'mm', 'Millimetre', '0.001'),
  cm: unit('length', 'cm', 'Centimetre', '0.01'),
  m: unit('length', 'm', 'Metre', '1'),
  km: unit('length', 'km', 'Kilometre', '1000'),
  in: unit('length', 'in', 'Inch', '0.0254'),
  ft: unit('length', 'ft', 'Foot', '0.3048'),
  yd: unit('length', 'yd', 'Yard', '0.9144'),
  mi: unit('length', 'mi', 'Mile', '1609.344'),

  mps: unit('speed', 'm/s', 'Metre per second', '1'),
  kmh: unit('speed', 'km/h', 'Kilometre per hour', '0.2777777777777777777777777777777778'),
  mph: unit('speed', 'mph', 'Mile per hour', '0.44704'),
  knot: unit('speed', 'knot', 'Knot', '0.5144444444444444444444444444444444'),

  mg: unit('weight', 'mg', 'Milligram', '0.000001'),
  g: unit('weight', 'g', 'Gram', '0.001'),
  kg: unit('weight', 'kg', 'Kilogram', '1'),
  t: unit('weight', 't', 'Metric tonne', '1000'),
  oz: unit('weight', 'oz', 'Ounce', '0.028349523125'),
  lb: unit('weight', 'lb', 'Pound', '0.45359237'),
  jin: unit('weight', 'jin 台斤', 'Taiwanese catty', '0.6'),
  liang: unit('weight', 'liang 台兩', 'Taiwanese tael', '0.0375'),

  ml: unit('volume', 'mL', 'Millilitre', '0.000001'),
  l: unit('volume', 'L', 'Litre', '0.001'),
  m3: unit('volume', 'm³', 'Cubic metre', '1'),
  'floz-us': unit('volume', 'US fl oz', 'US fluid ounce', '0.0000295735295625'),
  'cup-us': unit('volume', 'US cup', 'US customary cup', '0.0002365882365'),
  'gal-us': unit('volume', 'US gal', 'US gallon', '0.003785411784'),
  'gal-uk': unit('volume', 'UK gal', 'Imperial gallon', '0.00454609'),

  cm2: unit('area', 'cm²', 'Square centimetre', '0.0001'),
  m2: unit('area', 'm²', 'Square metre', '1'),
  ha: unit('area', 'ha', 'Hectare', '10000'),
  km2: unit('area', 'km²', 'Square kilometre', '1000000'),
  ft2: unit('area', 'ft²', 'Square foot', '0.09290304'),
  acre: unit('area', 'acre', 'Acre', '4046.8564224'),
  ping: unit('area', 'ping 坪', 'Taiwanese ping', '3.305785'),
  fen: unit('area', 'fen 分', 'Taiwanese fen', '969.917'),
  jia: unit('area', 'jia 甲', 'Taiwanese jia', '9699.17'),
} as const;

export type UnitId = keyof typeof UNITS;

export const UNIT_IDS = Object.keys(UNITS) as UnitId[];

/** The units that a category opens with. */
export const FIRST_UNITS: Record<Category, { fromUnit: UnitId; toUnit: UnitId }> = {
  length: { fromUnit: 'm', toUnit: 'ft' },
  speed: { fromUnit: 'kmh', toUnit: 'mph' },
  weight: { fromUnit: 'kg', toUnit: 'jin' },
  volume: { fromUnit: 'l', toUnit: 'gal-us' },
  area: { fromUnit: 'ping', toUnit: 'm2' },
};
