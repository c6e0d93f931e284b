import type { PadKey } from '@/lib/expression/line';
import type { KeyKind } from '@/lib/theme/colours';

export interface Face {
  /** Its name in test IDs. */
  id: string;
  /** What a screen reader calls it. */
  name: string;
  kind: KeyKind;
  icon?: 'backspace-outline' | 'caret-back' | 'caret-forward';
}

const FACES: Partial<Record<PadKey, Face>> = {
  '.': { id: 'point', name: 'Point', kind: 'number' },
  '(': { id: 'open', name: 'Open parenthesis', kind: 'number' },
  ')': { id: 'close', name: 'Close parenthesis', kind: 'number' },
  '%': { id: 'percent', name: 'Percent', kind: 'number' },
  '±': { id: 'sign', name: 'Change sign', kind: 'number' },
  backspace: { id: 'backspace', name: 'Backspace', kind: 'number', icon: 'backspace-outline' },
  left: { id: 'left', name: 'Cursor left', kind: 'number', icon: 'caret-back' },
  right: { id: 'right', name: 'Cursor right', kind: 'number', icon: 'caret-forward' },
  '+': { id: 'plus', name: 'Plus', kind: 'operator' },
  '−': { id: 'minus', name: 'Minus', kind: 'operator' },
  '×': { id: 'times', name: 'Times', kind: 'operator' },
  '÷': { id: 'divide', name: 'Divide', kind: 'operator' },
  clear: { id: 'clear', name: 'AC, all clear', kind: 'clear' },
  '=': { id: 'equals', name: 'Equals', kind: 'equals' },
};

export const faceOf = (key: PadKey): Face =>
  FACES[key] ?? { id: key.toLowerCase(), name: key, kind: 'number' };
