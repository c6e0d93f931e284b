import type { PadKey } from '@/lib/expression/line';

/** Rows of equal cells. A key that is repeated spans its cells. */
export type Layout = readonly (readonly PadKey[])[];

export const CALCULATOR_KEYS: Layout = [
  ['clear', 'left', 'right', 'backspace'],
  ['(', ')', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['±', '0', '.', '='],
];

export const CONVERTER_KEYS: Layout = [
  ['7', '8', '9', '÷', 'clear', 'backspace'],
  ['4', '5', '6', '×', '(', ')'],
  ['1', '2', '3', '−', '%', '±'],
  ['0', '0', '.', '+', '=', '='],
];

export const BASE_KEYS: Layout = [
  ['7', '8', '9', '÷', 'clear', 'backspace'],
  ['4', '5', '6', '×', 'A', 'B'],
  ['1', '2', '3', '−', 'C', 'D'],
  ['0', '(', ')', '+', 'E', 'F'],
];

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The key at a point of the screen, on a keypad that fills `box`. */
export function keyAt(layout: Layout, box: Box, x: number, y: number): PadKey | undefined {
  const row = layout[Math.floor(((y - box.top) / box.height) * layout.length)];
  return row?.[Math.floor(((x - box.left) / box.width) * row.length)];
}
