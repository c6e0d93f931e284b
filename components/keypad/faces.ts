import type { PadKey } from '@/lib/expression/line';
import type { KeyKind } from '@/lib/theme/colours';

export interface Face {
  /** Its name in test IDs. */
  id: string;
  kind: KeyKind;
  icon?: 'backspace-outline' | 'caret-back' | 'caret-forward';
}

const FACES: Partial<Record<PadKey, Face>> = {
  '.': { id: 'point', kind: 'number' },
  '(': { id: 'open', kind: 'number' },
  ')': { id: 'close', kind: 'number' },
  '%': { id: 'percent', kind: 'number' },
  '±': { id: 'sign', kind: 'number' },
  backspace: { id: 'backspace', kind: 'number', icon: 'backspace-outline' },
  left: { id: 'left', kind: 'number', icon: 'caret-back' },
  right: { id: 'right', kind: 'number', icon: 'caret-forward' },
  '+': { id: 'plus', kind: 'operator' },
  '−': { id: 'minus', kind: 'operator' },
  '×': { id: 'times', kind: 'operator' },
  '÷': { id: 'divide', kind: 'operator' },
  clear: { id: 'clear', kind: 'clear' },
  '=': { id: 'equals', kind: 'equals' },
};

export const faceOf = (key: PadKey): Face => FACES[key] ?? { id: key.toLowerCase(), kind: 'number' };
