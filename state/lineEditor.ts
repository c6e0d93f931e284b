import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { readClipboard } from '@/device/clipboard';
import { hasDecimalComma } from '@/device/locale';
import { isArrow, moveTo, select } from '@/lib/expression/cursor';
import { press, refuse } from '@/lib/expression/editor';
import { endsNumber, withEarlierRemovals } from '@/lib/expression/hold';
import type { Choice, Counted, Edit, EditEvent, Key, Line } from '@/lib/expression/line';
import { DECIMAL, type Notation } from '@/lib/expression/notation';
import type { Span } from '@/lib/expression/operands';
import { refusal, type Refusal } from '@/lib/expression/refusals';
import { createTrail } from '@/lib/expression/undo';
import { paste } from '@/lib/paste/paste';
import type { Surroundings } from '@/lib/paste/pasted';
import type { Phrasing } from '@/lib/readout/style';
import { copy } from './clipboard';
import { signal } from './feedback';
import { outdateMessage } from './messages';
import { areKeysHeard, readEdit } from './readout';
import type { Readable, StoredRecord } from './record';
import { giveHaptic } from './settings';
import { hush, isSpeaking, say } from './speech';
import { followVisits } from './visits';

/** What differs between the tabs that have a keypad. */
interface Tab<T extends Line> {
  record: StoredRecord<T>;
  notation?(state: T): Notation;
  /** The words for the tab's result. */
  result(state: T): Phrasing;
  /** The value on its display, as it is copied. */
  plain(state: T): string | undefined;
  /** For a converter: what its line counts, and the fields that make it count what was pasted. */
  counted?(state: T): Counted;
  counting?(state: T, counted: Counted): Partial<T> | undefined;
  /** What else bears on how a paste is taken. */
  surroundings?(state: T): Surroundings;
  /** How long the user may be away before the line is old work. */
  errandMs?: number;
  /** The edit that a key makes, where the tab has a rule of its own. */
  ownRule?(line: Line, key: Key): Edit | undefined;
  /** Follows each edit. `isChange` means that it did more than move the cursor. */
  onEdit?(edit: Edit, isChange: boolean): void;
  /** Undoes a later change than the line's last, if there is one, and tells whether it did. */
  undoBeside?(): boolean;
}

/** A tab's expression, and all that a user can do to it. */
export interface LineEditor {
  record: Readable<Line>;
  notation(): Notation;
  /** The number that is highlighted. */
  highlight: Readable<{ amount?: Span }>;
  /** Counts the failed `=` presses. */
  failures: StoreApi<number>;
  edit(change: (line: Line, notation: Notation) => Edit): void;
  /** Moves the cursor or the selection, with no feedback. */
  settle(line: Line): void;
  press(key: Key): void;
  /** Presses a key again because it is held. */
  repeat(key: Key): void;
  moveTo(position: number): void;
  refuse(refusal: Refusal): void;
  undo(): void;
  paste(text: string): void;
  pasteClipboard(): Promise<void>;
  copy(): void;
  read(inOtherMode: boolean): void;
  stopReading(): void;
  /** An effect to run while the tab is in front. */
  visit(): () => void;
}

interface TabEditor<T> extends LineEditor {
  /** Changes the base, a currency or a unit, and with it perhaps the line. */
  convert(fields: Partial<T>, choice: Choice): void;
}

const NO_HIGHLIGHT = createStore(() => ({}));

export function createLineEditor<T extends Line>(tab: Tab<T>): TabEditor<T> {
  const { record } = tab;
  const notation = (): Notation => tab.notation?.(record.getState()) ?? DECIMAL;
  const trail = createTrail<T>();
  /** The edit of the last key, which a hold goes on from. */
  let lastKey: Edit | undefined;

  /** Makes a change and gives its feedback. */
  function commit(next: T, event: EditEvent, isHeld = false): void {
    const isChange = trail.note(record.getState(), next, event, isHeld);
    record.set(next);
    if (isChange) outdateMessage();
    if (event.type === 'error') editor.failures.setState((count) => count + 1);
    signal(event);
    readEdit({ line: next, event }, notation(), (style) => tab.result(next)(style));
    tab.onEdit?.({ line: next, event }, isChange);
  }

  function settle(line: Line): void {
    const before = record.getState();
    const next = { ...before, ...line };
    if (shallow(next, before)) return;
    trail.note(before, next, { type: 'placed' }, false);
    record.set(next);
  }

  function commitEdit({ line, event, from }: Edit, isHeld?: boolean): void {
    if (from) settle(from);
    const before = record.getState();
    const counting = event.type === 'inserted' && tab.counting?.(before, event);
    commit(line === before ? before : { ...before, ...counting, ...line }, event, isHeld);
  }

  const editOf = (key: Key): Edit =>
    tab.ownRule?.(record.getState(), key) ?? press(record.getState(), key, notation());

  const editor: TabEditor<T> = {
    record,
    notation,
    highlight: NO_HIGHLIGHT,
    failures: createStore(() => 0),
    edit: (change) => commitEdit(change(record.getState(), notation())),
    settle,
    convert: (fields, choice) =>
      commit(select({ ...record.getState(), ...fields }), { type: 'converted', ...choice }),
    press: (key) => commitEdit((lastKey = editOf(key))),
    repeat(key) {
      // A listener cannot follow a hold that runs ahead of the voice, or on into the next number.
      if (!lastKey || (areKeysHeard() && (isArrow(key) ? isSpeaking() : endsNumber(lastKey)))) return;
      const edit = editOf(key);
      // A hold that has reached the line's end stays quiet.
      if (edit.line !== record.getState()) commitEdit((lastKey = withEarlierRemovals(edit, lastKey)), true);
    },
    moveTo: (position) => editor.edit((line) => moveTo(line, position)),
    refuse: (event) => editor.edit((line) => refuse(line, event)),
    undo() {
      if (tab.undoBeside?.()) return giveHaptic('touch');
      const now = record.getState();
      const earlier = trail.back(now);
      if (!earlier) return editor.refuse(refusal('nothingToUndo'));
      const counted = tab.counted?.(earlier);
      commit(earlier, { type: 'undone', ...(!shallow(counted, tab.counted?.(now)) && counted) });
    },
    paste(text) {
      const state = record.getState();
      const surroundings = {
        ...tab.counted?.(state),
        ...tab.surroundings?.(state),
        decimalComma: hasDecimalComma(),
      };
      commitEdit(paste(state, text, notation(), surroundings));
    },
    async pasteClipboard() {
      const text = await readClipboard();
      if (text) editor.paste(text);
      else editor.refuse(refusal('noClipboard'));
    },
    copy: () => void copy(tab.plain(record.getState())),
    read: (inOtherMode) => say([{ words: tab.result(record.getState()) }], { isReading: true, inOtherMode }),
    stopReading: hush,
    visit: followVisits(tab.errandMs ?? 0, () => settle(select(record.getState()))),
  };
  return editor;
}
