import { numberSpans } from '@/lib/expression/operands';
import { BILL, mendByEar, numberIn, SLIPPED } from '@/test/support/byEar';
import { readCases } from '@/test/support/cases';
import { fc } from '@/test/support/editing';
import { engine, phone } from '@/test/support/standIns';
import { play, restartStores, shown, startStores, wait } from '@/test/support/stores';
import { calculator, calculatorEditor as editor, reuseExpression } from './calculator';
import { toggleReadout } from './readout';
import { check, reading } from './speech';

jest.useFakeTimers();

const type = (script) => (play(script), wait(0));
const input = () => calculator.getState().input;

async function hear() {
  const { length } = engine.heard;
  while (engine.heard.length === length && engine.queue.length > 0)
    await jest.advanceTimersToNextTimerAsync();
  return engine.heard[length];
}

/** Plays a script, and gives all that is then said to its end. */
async function answerTo(script) {
  await type(script);
  engine.heard = [];
  while (await hear());
  return engine.heard.join('');
}

async function open(script, voice = {}) {
  await startStores({ voice });
  engine.paced = true;
  await type(script);
}

/** Reads until `ms` after the end of an amount. */
async function readPast(amount, ms = 500) {
  await type('S');
  while (numberIn(await hear()) !== amount);
  await wait(ms);
}

describe.each(['en', 'zh'])('in %s', (language) => {
  test.each(readCases('speech'))('%s: %s', async (mode, script, english, chinese) => {
    await open('', { onKeys: true, onResults: true, language, mode });
    expect(await answerTo(script)).toBe(language === 'en' ? english : chinese);
  });

  test.each(['', '='])(
    'with the voice off, two wrong amounts and a missing one of 25 are mended by ear %s',
    async (end) => {
      await open(SLIPPED + end, { language });
      expect(await mendByEar({ type, hear, pause: wait })).toBe('3519.61');
    },
  );
});

describe.each(['', '='])('on a bill that ends in %j', (end) => {
  beforeEach(() => open(BILL + end));

  test.each([
    'S ⌫ ⌫ 89',
    '⌫ ⌫ 89',
    'R ⌫ ⌫ 89',
    '← ⌫ ⌫ 89',
    '→ 89',
    'S ← 89',
    '← ← → 89',
    'S ⌫ U ⌫ ⌫ 89',
    '← 7 U ⌫ ⌫ 89',
    '← 88 U 89',
    '⌫ U 89',
    'S S ⌫ ⌫ 89',
  ])('half a second after the wrong amount, %s mends it', async (script) => {
    await readPast('98');
    expect(numberIn(await answerTo(`${script} =`))).toBe('2274.45');
  });

  test('one second into the wrong amount, an arrow goes to it', async () => {
    await readPast('18.75', 1000);
    expect(await answerTo('←')).toBe('plus ninety-eight');
  });

  test.each([
    ['S', 'plus ninety-eight'],
    ['← ←', 'plus eighteen point seven five'],
    ['← ← ← ← ← ← ←', 'start'],
    ['← 8', 'delete ninety-eight, eight'],
    ['← .', 'delete ninety-eight, point'],
    ['← ⌫', 'delete eight'],
    ['← ⌫ R', 'two thousand one hundred ninety-four point four five'],
    ['← ⌫ U', 'undo, plus ninety-eight'],
    ['S ± ← →', 'plus negative ninety-eight'],
    ['← + 45 ←', 'plus ninety-eight'],
    ['← AC', 'all clear'],
    ['S +', expect.stringMatching(/^plus/)],
    ['S 5', end ? 'all clear, five' : 'delete ninety-eight, five'],
    // The check is over, and the voice is off.
    ['S + 5', ''],
    ['← AC 5', ''],
    ['← = 5', ''],
  ])('with the voice off, %s says %j', async (script, words) => {
    await readPast('98');
    expect(await answerTo(script)).toEqual(words);
  });

  test('Read carries on from a mend, and leaves the cursor at the end, where an arrow starts a check', async () => {
    await readPast('1200');
    expect(await answerTo('← 12 + 5 S')).toBe(
      'plus twelve, plus five, plus thirty-three, plus sixty-four equals one thousand one hundred point four five',
    );
    expect([calculator.getState().cursor, check.getState().amount]).toEqual([input().length, undefined]);
    expect([await answerTo('←'), await answerTo('←')]).toEqual(['plus sixty-four', 'plus thirty-three']);
  });
});

test.each([
  ['a tap in the expression', () => editor.moveTo(3)],
  ['turning Voice off', () => (toggleReadout(), toggleReadout())],
])('%s ends a check', async (_name, end) => {
  await open(BILL);
  await readPast('98');
  await type('←');
  end();
  expect([await answerTo('0'), input().length]).toEqual(['', BILL.length + 1]);
});

test('after Stop, a digit begins a new number on a line that waits for one, wherever a mend left the cursor', async () => {
  await open('120 + 85 + 40 +');
  await readPast('85');
  await type('← 58 S S 7');
  expect(input()).toBe('120+58+40+7');
});

test.each([
  ['120 + 98 + 30 +', '98', '← 89 → → 40', '120+89+30+40'],
  ['( 120 + 98 + 30 )', '98', '← 89 → → ÷ 2', '(120+89+30)÷2'],
  ['120 + 98 + 30', '120', '← ← 45 +', '45+120+98+30'],
  ['680 × 85 % + 120', '85', '← + 45', '680×85%+45+120'],
  ['680 × 85 % + 120', '85', '← 9', '680×9%+120'],
  ['680 × 85 % + 120', '85', '← ← 9', '9×85%+120'],
  ['120 + 98 + 64', '64', 'S 46 U', '120+98+64'],
])('%s, stopped after %s by %s, is %s', async (bill, amount, script, expected) => {
  await open(bill);
  await readPast(amount);
  await type(script);
  expect(input()).toBe(expected);
});

test.each([
  ['', '÷ 2', '120+89+64÷2'],
  ['=', '+ 5', '120+89+64+5'],
  ['=', '50 + 20', '50+20'],
])(
  'while the total of a mended bill that ended in %j is said, %s gives %s',
  async (end, script, expected) => {
    await open(`120 + 98 + 64 ${end}`);
    await readPast('98');
    await type('← 89');
    await readPast('64', 1500);
    await type(script);
    expect(input()).toBe(expected);
  },
);

test('after other words have cut a reading short, an arrow still goes to a whole amount', async () => {
  await open(BILL);
  await readPast('98');
  toggleReadout();
  expect(await answerTo('←')).toBe('plus sixty-four');
});

test('a check outlives a copy, but not another expression', async () => {
  await open('120 + 85 + 98 + 64');
  await readPast('98');
  await type('← 89 S');
  editor.copy();
  await wait(0);
  expect(await answerTo('⌫')).toBe('delete nine');
  reuseExpression({ expression: '1+2+3+4+5+6+7' });
  expect(await answerTo('S')).toMatch(/^seven items, one, /);
});

test('a check ends a selection, and a whole reading does not', async () => {
  await open('120 + 85 + 40');
  await restartStores();
  await answerTo('S');
  expect(calculator.getState().phase).toBe('selected');
  await readPast('85');
  await type('S 58');
  expect(input()).toBe('120+58+40');
});

test('a digit typed over a reused result does not join the digits beside it', async () => {
  await open('6 × 6 = AC 5 H1 2');
  await readPast('36');
  await type('← 7');
  expect(shown()).toEqual(['5×7×2', '70']);
});

test('a reading of a half-mended line leaves the cursor in the gap', async () => {
  await open('120 + 8 + 40');
  await readPast('8');
  expect(await answerTo('⌫ S')).toMatch(/incomplete expression$/);
  await type('9');
  expect(input()).toBe('120+9+40');
});

test.each([
  ['fluent', 'en', 'delete one thousand two hundred', 'delete zero zero'],
  ['char', 'zh', '刪除一，二 零 零', '刪除零 零'],
])(
  '%s, in %s, a held backspace says all that it took, and stops with its number',
  async (mode, language, whole, tail) => {
    async function hold(repeats) {
      await open('5 + 1200 ⌫', { onKeys: true, mode, language });
      for (let count = 0; count < repeats; count++) editor.repeat('backspace');
      return [await answerTo(''), input()];
    }
    expect([await hold(9), await hold(1)]).toEqual([
      [whole, '5+'],
      [tail, '5+12'],
    ]);
  },
);

test('a pasted column of 100 amounts is one step of undo, and is checked like a typed one', async () => {
  const amounts = Array.from({ length: 100 }, (_, index) => `${1001 + index}.25`);
  await open('7 + 8 =', { onKeys: true });
  editor.paste(`Amount\r\n${amounts.join('\r\n')}\r\n`);
  expect(await answerTo('')).toBe('one hundred items, total one hundred five thousand seventy-five');
  await readPast('1077.25');
  await type('← 5');
  expect(input()).toBe(amounts.join('+').replace('1077.25', '5'));
  await type('U U');
  expect(shown()).toEqual(['7+8=', '15']);
});

test('the screen stays awake for a reading, and no longer', async () => {
  await open(`${BILL} S`);
  expect(phone.awake.size).toBe(1);
  await type('S');
  expect(phone.awake.size).toBe(0);
  await answerTo('S');
  expect(phone.awake.size).toBe(0);
});

describe('for any bill, moment and control', () => {
  const amount = fc.integer({ min: 1, max: 999_999 }).map((cents) => String(cents / 100));
  const bill = fc.uniqueArray(amount, { minLength: 1, maxLength: 8 });
  const moment = fc.noBias(fc.nat(12_000));
  const language = fc.constantFrom('en', 'zh');

  async function readFor(ms, script, code) {
    await open(`${script} S`, { language: code });
    await wait(ms);
    fc.pre(reading.getState().isOn === true);
  }

  test('the amount that a check says is the one that the next backspace changes', async () => {
    const controls = fc.tuple(
      fc.constantFrom(...'SR←→'),
      fc.array(fc.constantFrom(...'←→'), { maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(
        bill,
        fc.constantFrom('', '=', '+'),
        moment,
        controls,
        language,
        async (amounts, end, ms, used, code) => {
          await readFor(ms, amounts.join('+') + end, code);
          let said;
          for (const control of used.flat()) {
            const words = await answerTo(control);
            said = /^(start|end|開頭|結尾)$/.test(words) ? undefined : numberIn(words);
          }
          fc.pre(said !== undefined);
          const before = input();
          const [, place] = numberSpans([...before])[amounts.indexOf(said)];
          await type('⌫');
          expect(input()).toBe(before.slice(0, place - 1) + before.slice(place));
        },
      ),
      { numRuns: 150 },
    );
  });

  test('Stop never makes a new sum join an evaluated one', async () => {
    await fc.assert(
      fc.asyncProperty(bill, moment, fc.constantFrom('S', 'R', 'S S S', 'S R'), async (amounts, ms, stop) => {
        await readFor(ms, `${amounts.join('+')} =`, 'en');
        await type(`${stop} 7 × 3 =`);
        expect(shown()).toEqual(['7×3=', '21']);
      }),
      { numRuns: 80 },
    );
  });
});
