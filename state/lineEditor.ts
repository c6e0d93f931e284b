import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { readClipboard } from '@/device/clipboard';
import { isArrow, moveTo, select } from '@/lib/expression/cursor';
import { press, refuse } from '@/lib/expression/editor';
import { FAULT_TEXT } from '@/lib/expression/faults';
import type { Counted, Edit, EditEvent, Key, Line } from '@/lib/expression/line';
import { DECIMAL, type Notation } from '@/lib/expression/notation';
import { refusal, refusalText, type Refusal } from '@/lib/expression/refusals';
import { createTrail } from '@/lib/expression/undo';
import { paste } from '@/lib/paste/paste';
import type { Passage } from '@/lib/readout/readBack';
import type { Phrasing } from '@/lib/readout/style';
import { copy } from './clipboard';
import { derive } from './derive';
import { readEdit } from './readout';
import type { Readable, StoredRecord } from './record';
import { giveHaptic } from './settings';
import { reading, say, type Reading } from './speech';
import { voice } from './voice';
import { outdateMessage, showMessage } from './messages';
import { followVisits } from './visits';

/** Time to say a number, before a held arrow steps to the next. */
const SPOKEN_STEP_MS = 1000;

/** What differs between the tabs that have a keypad. */
interface Tab<T extends Line> {
  record: StoredRecord<T>;
  notation?(state: T): Notation;
  /** The words for the tab's result. */
  result(state: T): Phrasing;
  /** What the speaker button reads, if that is more than the result. */
  passages?(state: T): Passage[];
  /** The result as it is copied. */
  plain(state: T): string | undefined;
  /** For a converter: what its line counts, and the fields that make it count what was pasted. */
  counted?(state: T): Counted;
  counting?(state: T, counted: Counted): Partial<T> | undefined;
  /** How long the user may be away before the line is old work. */
  errandMs?: number;
  /** Follows each edit. `isChange` means that it did more than move the cursor. */
  onEdit?(edit: Edit, isChange: boolean): void;
  /** Undoes a later change than the line's last, if there is one, and tells whether it did. */
  undoBeside?(): boolean;
}

/** A tab's expression, and all that a user can do to it. */
export interface LineEditor {
  record: Readable<Line>;
  notation: Readable<Notation>;
  /** How far its speaker button's reading has come, while that goes on. */
  reading: Readable<Reading | undefined>;
  /** Counts the failed `=` presses. */
  failures: StoreApi<number>;
  edit(change: (line: Line, notation: Notation) => Edit): void;
  press(key: Key): void;
  /** Presses a key again because it is held. */
  repeat(key: Key): void;
  moveTo(position: number): void;
  refuse(refusal: Refusal): void;
  undo(): void;
  paste(text: string): void;
  pasteClipboard(): Promise<void>;
  copy(): void;
  speak(inOtherMode: boolean): void;
  /** An effect to run while the tab is in front. */
  visit(): () => void;
}

interface TabEditor<T> extends LineEditor {
  /** Changes the base, a currency or a unit, and with it perhaps the line. */
  convert(fields: Partial<T>): void;
}

function signal(event: EditEvent): void {
  // The control that was tapped has given its own haptic.
  if (event.type === 'converted') return;
  const isRefused = event.type === 'refused' || event.type === 'stuck';
  giveHaptic(event.type === 'error' ? 'failure' : isRefused ? 'refusal' : 'touch');
  const reason =
    event.type === 'refused' ? refusalText(event) : event.type === 'error' && FAULT_TEXT[event.fault];
  if (reason) showMessage(reason, { isRead: true, isRefusal: true });
}

export function createLineEditor<T extends Line>(tab: Tab<T>): TabEditor<T> {
  const { record } = tab;
  const notation = derive(record, (state) => tab.notation?.(state) ?? DECIMAL);
  const trail = createTrail<T>();
  let lastStep = 0;

  /** Makes a change and gives its feedback. */
  function commit(next: T, event: EditEvent, isHeld = false): void {
    const isChange = trail.note(record.getState(), next, event, isHeld);
    record.set(next);
    if (isChange) outdateMessage();
    if (event.type === 'error') editor.failures.setState((count) => count + 1);
    signal(event);
    readEdit({ line: next, event }, notation.getState(), tab.result(next));
    tab.onEdit?.({ line: next, event }, isChange);
  }

  /** Moves the cursor or the selection, with no feedback. */
  function settle(line: Line): void {
    const before = record.getState();
    if (line === before) return;
    const next = { ...before, ...line };
    trail.note(before, next, { type: 'placed' }, false);
    record.set(next);
  }

  function commitEdit({ line, event }: Edit, isHeld?: boolean): void {
    const before = record.getState();
    const counting = event.type === 'inserted' && tab.counting?.(before, event);
    commit(line === before ? before : { ...before, ...counting, ...line }, event, isHeld);
  }

  function pressKey(key: Key, isHeld: boolean): void {
    const line = record.getState();
    if (isArrow(key)) {
      if (isHeld && voice.getState().onKeys && Date.now() - lastStep < SPOKEN_STEP_MS) return;
      lastStep = Date.now();
      const heardTo = editor.reading.getState()?.heardTo;
      if (heardTo !== undefined) return commitEdit(moveTo(line, heardTo));
    }
    const edit = press(line, key, notation.getState());
    // A hold that has reached the line's end stays quiet.
    if (!isHeld || edit.line !== line) commitEdit(edit, isHeld);
  }

  const editor: TabEditor<T> = {
    record,
    notation,
    reading: derive(reading, (current) => (current.owner === editor ? current : undefined)),
    failures: createStore(() => 0),
    edit: (change) => commitEdit(change(record.getState(), notation.getState())),
    convert: (fields) => commit(select({ ...record.getState(), ...fields }), { type: 'converted' }),
    press: (key) => pressKey(key, false),
    repeat: (key) => pressKey(key, true),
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
    paste: (text) => editor.edit((line, rules) => paste(line, text, rules, tab.counted?.(record.getState()))),
    async pasteClipboard() {
      const text = await readClipboard();
      if (text) editor.paste(text);
      else editor.refuse(refusal('noClipboard'));
    },
    visit: followVisits(tab.errandMs ?? 0, () => settle(select(record.getState()))),
    copy: () => void copy(tab.plain(record.getState())),
    speak(inOtherMode) {
      const state = record.getState();
      say(tab.passages?.(state) ?? [{ words: tab.result(state) }], {
        owner: editor,
        asked: true,
        inOtherMode,
      });
    },
  };
  return editor;
}
