import { readFileSync } from 'node:fs';

/** The rows of a file in test/cases. */
export function readCases(name) {
  const lines = readFileSync(`test/cases/${name}.tsv`, 'utf8').split(/\r?\n/);
  return lines.filter((line) => line && !line.startsWith('#')).map((line) => line.split('\t'));
}

const NAMES = { AC: 'clear', '⌫': 'backspace', '←': 'left', '→': 'right' };

/** Splits a script such as `12 × 3 = AC H1` into keys. `H1` is the newest history entry. */
export const keysOf = (script) => (script.match(/AC\b|H\d|\S/g) ?? []).map((key) => NAMES[key] ?? key);
