import type { EditEvent } from '@/lib/expression/line';
import { refusal, refusalText } from '@/lib/expression/refusals';
import { showMessage } from './messages';
import { giveHaptic } from './settings';

/** Lets the user feel an edit, and read why if it did not work. */
export function signal(event: EditEvent): void {
  // The control that was tapped has given its own haptic.
  if (event.type === 'converted') return;
  const isRefused = event.type === 'refused' || event.type === 'stuck';
  giveHaptic(event.type === 'error' ? 'failure' : isRefused ? 'refusal' : 'touch');
  const cause = event.type === 'error' ? refusal(event.fault) : event;
  const text = cause.type === 'refused' && refusalText(cause);
  if (text) showMessage(text, { isRead: true, isRefusal: true });
}
