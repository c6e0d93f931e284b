import * as v from 'valibot';
import { CURRENCY_CODES, type CurrencyCode } from '@/constants/currencies';
import { RECENT_CURRENCIES } from '@/constants/limits';
import { withCurrency, withRecent } from '@/lib/currencyRows';
import { subtotalOf } from '@/lib/expression/decimal';
import type { Outcome } from '@/lib/expression/evaluate';
import { EMPTY_LINE, toLine } from '@/lib/expression/line';
import { toPiece } from '@/lib/expression/pieces';
import { refusal } from '@/lib/expression/refusals';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { addLineDrifts, addPhase } from '@/lib/migrations';
import { exchange, moneyPlain, toMoney, type Money, type NoRate } from '@/lib/money';
import { needsWarning, type RateSnapshot } from '@/lib/rates';
import { moneyWords } from '@/lib/readout/conversions';
import { withPauses, type SpeechStyle } from '@/lib/readout/style';
import { createLineEditor } from './lineEditor';
import { rates } from './rates';
import { createLineRecord } from './lineRecord';
import { settings } from './settings';

const codeSchema = v.picklist(CURRENCY_CODES);
const allDiffer = (codes: readonly CurrencyCode[]): boolean => new Set(codes).size === codes.length;

const currencySchema = v.pipe(
  v.object({
    primary: codeSchema,
    secondaries: v.strictTuple([codeSchema, codeSchema]),
    recent: v.pipe(v.array(codeSchema), v.maxLength(RECENT_CURRENCIES)),
    ...lineEntries,
  }),
  v.check(
    (state) => isLine(state) && allDiffer([state.primary, ...state.secondaries]) && allDiffer(state.recent),
  ),
);

export type CurrencyState = v.InferOutput<typeof currencySchema>;

export const currency = createLineRecord<CurrencyState>('currency', {
  schema: currencySchema,
  defaults: { primary: 'USD', secondaries: ['TWD', 'JPY'], recent: [], ...EMPTY_LINE },
  migrations: [addLineDrifts, addPhase],
  counts: ['primary', 'secondaries'],
});

/** The typed amount in a currency. */
export function moneyIn(
  code: CurrencyCode,
  { input, primary }: CurrencyState,
  snapshot: RateSnapshot | null = rates.getState(),
  decimals: number = settings.getState().currencyDecimals,
): Outcome<Money> | NoRate {
  const amount = exchange(subtotalOf(input), primary, code, snapshot);
  if (amount.fault) return amount;
  return { value: toMoney(amount.value, decimals) };
}

export function plainIn(code: CurrencyCode, state: CurrencyState): string | undefined {
  const money = moneyIn(code, state).value;
  return money && moneyPlain(money);
}

function resultWords(style: SpeechStyle, state: CurrencyState): string {
  const snapshot = rates.getState();
  const rows = [state.primary, ...state.secondaries].map((code) =>
    moneyWords(style, code, moneyIn(code, state)),
  );
  const areOld = snapshot !== null && needsWarning(snapshot, Date.now());
  return withPauses(style, ...new Set(rows), areOld && style.language.words.oldRates);
}

export const currencyEditor = createLineEditor({
  record: currency,
  result: (state) => (style) => resultWords(style, state),
  counted: ({ primary }) => ({ currency: primary }),
  surroundings: ({ secondaries }) => ({ secondaries }),
  counting: (state, { currency: code }) => code && withCurrency(state, state.primary, code),
  plain: (state) => plainIn(state.primary, state),
});

export function chooseCurrency(replaced: CurrencyCode, chosen: CurrencyCode): void {
  const state = currency.getState();
  currencyEditor.convert(
    {
      ...withCurrency(state, replaced, chosen),
      recent: withRecent(state.recent, chosen),
    },
    { currency: chosen },
  );
}

/** Swaps a secondary row with the primary, and carries its amount over, looking as it did in the row. */
export function makePrimary(code: CurrencyCode): void {
  const state = currency.getState();
  const rows = withCurrency(state, state.primary, code);
  if (!state.input) return currencyEditor.convert(rows, { currency: code });

  const money = moneyIn(code, state);
  if (money.fault)
    return currencyEditor.refuse(refusal(money.fault, money.fault === 'noRate' ? money.lacking : code));
  const { amount, tiny } = money.value;
  const places = tiny ? undefined : settings.getState().currencyDecimals;
  currencyEditor.convert({ ...rows, ...toLine([toPiece(amount, places)]) }, { currency: code });
}
