import { readFileSync } from 'node:fs';

/** The rows of a file in test/cases. */
export function readCases(name) {
  const lines = readFileSync(`test/cases/${name}.tsv`, 'utf8').split(/\r?\n/);
  return lines.filter((line) => line && !line.startsWith('#')).map((line) => line.split('\t'));
}

export const BUTTONS = { U: 'calculator-undo', R: 'calculator-result-speak', S: 'calculator-speak' };
const NAMES = {
  AC: 'clear',
  '⌫': 'backspace',
  '←': 'left',
  '→': 'right',
  '↑': 'previousNumber',
  '↓': 'nextNumber',
};

/** Splits a script such as `12 × 3 = AC H1` into keys. `H1` is the newest history entry. */
export const keysOf = (script) => (script.match(/AC\b|H\d|\S/g) ?? []).map((key) => NAMES[key] ?? key);

/** 25 everyday amounts, which come to 3,519.61. */
export const RECEIPT =
  '12.5 376.85 8.25 2.49 19.99 105 64.2 7.75 48 1250 33.33 9.9 215.4 18.6 4.15 72 56.78 3.2 880 14.95 27.5 6.05 149 91.3 42.42'.split(
    ' ',
  );
