import * as v from 'valibot';
import { playHaptic, type Haptic } from '@/device/haptics';
import { createRecord } from './record';

export const CURRENCY_DECIMALS = [2, 4] as const;

export const settings = createRecord('settings', {
  schema: v.object({ haptics: v.boolean(), currencyDecimals: v.picklist(CURRENCY_DECIMALS) }),
  defaults: { haptics: true, currencyDecimals: 2 },
});

/** Every haptic goes through here, so that the setting holds for all of them. */
export function giveHaptic(haptic: Haptic): void {
  if (settings.getState().haptics) playHaptic(haptic);
}
