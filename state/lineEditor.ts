import { createStore, type StoreApi } from 'zustand';
import { readClipboard } from '@/device/clipboard';
import { showToast } from '@/device/toast';
import { moveTo, press, refuse } from '@/lib/expression/editor';
import { layOut, type LineLayout } from '@/lib/expression/layout';
import type { Edit, EditEvent, Key, Line } from '@/lib/expression/line';
import { refusal } from '@/lib/expression/messages';
import { DECIMAL, type Notation } from '@/lib/expression/notation';
import { memoizeLast } from '@/lib/memoize';
import { paste } from '@/lib/paste/paste';
import type { Phrasing } from '@/lib/readout/style';
import { copy } from './clipboard';
import { readEdit, say } from './readout';
import type { Readable, StoredRecord } from './record';
import { giveHaptic } from './settings';
import { voice } from './voice';

/** What differs between the tabs that have a keypad. */
interface Tab<T extends Line> {
  record: StoredRecord<T>;
  notation?(state: T): Notation;
  /** The words for the tab's result. */
  result(state: T): Phrasing;
  /** The words for the speaker button, if they are more than the result. */
  reading?(state: T): Phrasing;
  /** The result as it is copied. */
  plain(state: T): string | undefined;
  onResult?(state: T, value: string): void;
}

/** A tab's expression, and all that a user can do to it. */
export interface LineEditor {
  record: Readable<Line>;
  /** Counts the failed `=` presses. */
  failures: StoreApi<number>;
  notation(): Notation;
  /** The expression as it is drawn. */
  layout(): LineLayout;
  /** Makes an edit and gives its feedback. Every key, paste and reuse comes through here. */
  edit(change: (line: Line, notation: Notation) => Edit): void;
  press(key: Key): void;
  moveTo(position: number): void;
  refuse(message: string): void;
  paste(text: string): void;
  pasteClipboard(): Promise<void>;
  copy(): void;
  speak(inOtherMode: boolean): void;
}

function signal(event: EditEvent): void {
  giveHaptic(event.type === 'error' ? 'failure' : event.type === 'refused' ? 'refusal' : 'touch');
  if (event.type === 'refused' && event.message) showToast(event.message);
}

export function createLineEditor<T extends Line>(tab: Tab<T>): LineEditor {
  const { record } = tab;
  const layOutOnce = memoizeLast(layOut);

  const editor: LineEditor = {
    record,
    failures: createStore(() => 0),
    notation: () => tab.notation?.(record.getState()) ?? DECIMAL,
    layout: () => layOutOnce(record.getState(), editor.notation()),
    edit(change) {
      const notation = editor.notation();
      const before = record.getState();
      const { line, event } = change(before, notation);
      if (line !== before) record.set({ ...before, ...line });
      const state = record.getState();
      if (event.type === 'result' && !event.repeated) tab.onResult?.(state, event.value);
      if (event.type === 'error') editor.failures.setState((count) => count + 1);
      signal(event);
      readEdit(event, notation, tab.result(state));
    },
    press: (key) => editor.edit((line, notation) => press(line, key, notation)),
    moveTo: (position) => editor.edit((line) => moveTo(line, position)),
    refuse: (message) => editor.edit((line) => refuse(line, refusal(message))),
    paste: (text) => editor.edit((line, notation) => paste(line, text, notation)),
    async pasteClipboard() {
      const text = await readClipboard();
      if (text) editor.paste(text);
      else editor.refuse('The clipboard is empty, or access to it was not allowed');
    },
    copy: () => void copy(tab.plain(record.getState())),
    speak(inOtherMode) {
      const isFluent = voice.getState().mode === 'fluent';
      const phrasing = (tab.reading ?? tab.result)(record.getState());
      say(phrasing, { mode: isFluent === inOtherMode ? 'char' : 'fluent', highlights: true });
    },
  };
  return editor;
}
