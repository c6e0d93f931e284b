import { UNITS } from '@/constants/units';
import { tokensText } from '@/lib/expression/labels';
import type { EditEvent } from '@/lib/expression/line';
import { isOneNumber } from '@/lib/expression/operands';
import { refusal } from '@/lib/expression/refusals';
import { showMessage } from './messages';
import { giveHaptic } from './settings';
import { currentWords, refusalText } from './words';

/** How many amounts a paste held, and what they were taken in. Empty if there is nothing to tell. */
function pasteText({ tokens, count, currency, unit }: Extract<EditEvent, { type: 'inserted' }>): string {
  const { pasted, unitLabel } = currentWords();
  const counted = currency ?? (unit && unitLabel(UNITS[unit]));
  if (count) return counted ? pasted.listIn(count, counted) : pasted.list(count);
  if (!counted) return '';
  return isOneNumber(tokens) ? pasted.amount(tokensText(tokens), counted) : pasted.sum(counted);
}

function messageOn(event: EditEvent): string {
  if (event.type === 'error') return refusalText(refusal(event.fault));
  if (event.type === 'refused') return refusalText(event);
  return event.type === 'inserted' ? pasteText(event) : '';
}

/** Lets the user feel an edit, and read why it did not work or how a paste was taken. */
export function signal(event: EditEvent): void {
  // The control that was tapped has given its own haptic.
  if (event.type === 'converted') return;
  const isRefused = event.type === 'refused' || event.type === 'stuck';
  giveHaptic(event.type === 'error' ? 'failure' : isRefused ? 'refusal' : 'touch');
  const text = messageOn(event);
  if (text) showMessage(text, { isRead: true, isPassing: true });
}
