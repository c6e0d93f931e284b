import { insert } from '@/lib/expression/editor';
import { parse } from '@/lib/expression/parse';
import { tokenize } from '@/lib/expression/tokens';
import { fc } from '@/test/support/editing';
import { phone } from '@/test/support/standIns';
import { restartStores, startStores, wait } from '@/test/support/stores';
import { baseEditor, chooseBase } from './base';
import { calculatorEditor } from './calculator';
import { chooseCurrency, currencyEditor } from './currency';
import { chooseCategory, chooseUnit, swapUnits, unitsEditor } from './units';

jest.useFakeTimers();

const setAppState = (state) => phone.appListeners.forEach((listener) => listener(state));

const RETURNS = {
  restart: restartStores,
  async otherTab(editor) {
    editor.visit()();
    await wait(60_000);
    editor.visit()();
  },
  async otherApp(editor) {
    const leave = editor.visit();
    setAppState('background');
    await wait(60_000);
    setAppState('active');
    leave();
  },
};

const NUMBERS = {
  typed: (editor) => [...'73'].forEach((digit) => editor.press(digit)),
  pasted: (editor) => editor.paste('73'),
  reused: (editor) => editor.edit((line, notation) => insert(line, [...'73'], notation)),
};

test.each([
  ['Calculator', calculatorEditor, {}],
  [
    'Currency',
    currencyEditor,
    { flag: () => chooseCurrency('TWD', 'EUR'), swap: () => chooseCurrency('USD', 'JPY') },
  ],
  ['Base', baseEditor, { hex: () => chooseBase(16) }],
  [
    'Units',
    unitsEditor,
    { swapUnits, area: () => chooseCategory('area'), unit: () => chooseUnit('toUnit', 'km') },
  ],
])(
  'on %s, a new number never joins a whole line that was left, and one Undo brings that back',
  async (_tab, editor, changes) => {
    const events = { ...RETURNS, ...changes };
    const key = fc.constantFrom(
      ...'0123456789+−×÷().%',
      'backspace',
      'left',
      editor === baseEditor ? '1' : '=',
    );
    const nameIn = (table) => fc.constantFrom(...Object.keys(table));
    await fc.assert(
      fc.asyncProperty(
        fc.array(key, { minLength: 1 }),
        nameIn(events),
        nameIn(NUMBERS),
        async (keys, event, number) => {
          await startStores();
          keys.forEach((each) => editor.press(each));
          await events[event](editor);
          const old = editor.record.getState();
          fc.pre(!parse(tokenize(old.input)).flaw);

          NUMBERS[number](editor);
          expect(editor.record.getState().input).toBe('73');
          editor.undo();
          expect(editor.record.getState()).toEqual({
            ...old,
            phase: old.phase.replace('selected', 'editing'),
          });
        },
      ),
      { numRuns: 150 },
    );
  },
);
