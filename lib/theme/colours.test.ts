import { colord } from 'colord';
import { TABS } from '@/constants/tabs';
import { FIRST_PALETTE } from '@/constants/tokens';
import { fc } from '@/test/support/editing';
import { buildColours } from './colours';
import { PALETTE_FIELDS, readHexColour } from './palette';

const contrast = (text, ground) => colord(text).contrast(ground);

function unreadable(colours, displayTextCounts) {
  const { display } = colours;
  const pairs = [
    ...['text', 'muted', 'accentText', 'danger', 'warning'].flatMap((text) =>
      ['page', 'bar', 'card', 'glow', 'tint'].map((ground) => [colours[text], colours[ground]]),
    ),
    ...[colours.solid, ...Object.values(colours.keys)].map(({ label, fill }) => [label, fill]),
    ...display.gradient.map((stop) => [display.control, stop]),
    ...(displayTextCounts
      ? display.gradient.flatMap((stop) => [
          [display.text, stop],
          [display.pale, stop],
        ])
      : []),
  ];
  return pairs.filter(([text, ground]) => contrast(text, ground) < 4.5);
}

test.each(['light', 'dark', 'custom'])('all text reads in %s, on every tab', (mode) => {
  for (const { accent } of Object.values(TABS)) {
    expect(unreadable(buildColours({ mode, custom: FIRST_PALETTE }, accent), true)).toEqual([]);
  }
});

test.each(Object.keys(TABS))('on %s, operator keys stand out in Dark at least as they do in Light', (tab) => {
  const [light, dark] = ['light', 'dark']
    .map((mode) => buildColours({ mode }, TABS[tab].accent).keys)
    .map(({ operator, number }) => contrast(operator.fill, number.fill));
  expect(dark).toBeGreaterThanOrEqual(light);
});

test('any palette is taken exactly, and leaves all other text readable', () => {
  const channel = fc.oneof(fc.nat(255), fc.integer({ min: 110, max: 125 }));
  const colour = fc.record({ r: channel, g: channel, b: channel }).map((rgb) => colord(rgb).toHex());
  fc.assert(
    fc.property(fc.record(Object.fromEntries(PALETTE_FIELDS.map((field) => [field, colour]))), (custom) => {
      const colours = buildColours({ mode: 'custom', custom }, '#3B82F6');
      const { page, display, keys, accent } = colours;
      expect([page, display.text, keys.number.fill, keys.operator.fill, accent]).toEqual(
        PALETTE_FIELDS.map((field) => custom[field]),
      );
      expect(contrast(colours.solid.fill, colours.card)).toBeGreaterThanOrEqual(3);
      expect(unreadable(colours, contrast(custom.displayText, custom.background) >= 4.5)).toEqual([]);
    }),
  );
});

test.each([
  ['f00', '#FF0000'],
  [' #1a2B3c ', '#1A2B3C'],
  ['＃ＦＦ００００', '#FF0000'],
  ['red', null],
  ['#FF00', null],
  ['#FF000080', null],
  ['', null],
])('the hex field reads %j as %s', (text, colour) => {
  expect(readHexColour(text)).toBe(colour);
});
