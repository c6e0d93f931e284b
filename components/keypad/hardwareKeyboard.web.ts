import { hasDecimalComma } from '@/device/locale';
import type { Key, Line } from '@/lib/expression/line';
import { refusal } from '@/lib/expression/refusals';
import type { LineEditor } from '@/state/lineEditor';

const NAMED_KEYS: Record<string, Key> = {
  '-': '−',
  '*': '×',
  X: '×',
  '/': '÷',
  ENTER: '=',
  BACKSPACE: 'backspace',
  ESCAPE: 'clear',
  ARROWLEFT: 'left',
  ARROWRIGHT: 'right',
  ARROWUP: 'previousNumber',
  ARROWDOWN: 'nextNumber',
};

/** Some layouts put a comma on the number pad's point, whatever the locale. */
const isDecimalComma = ({ key, code }: KeyboardEvent): boolean =>
  key === ',' && (code === 'NumpadDecimal' || hasDecimalComma());

function keyOf(event: KeyboardEvent, isInteger: boolean): Key | undefined {
  const typed = isDecimalComma(event) ? '.' : event.key.normalize('NFKC').toUpperCase();
  const key = NAMED_KEYS[typed] ?? (/^[\d.+−×÷()%=A-F]$/.test(typed) ? (typed as Key) : undefined);
  return key && (isInteger ? key === '=' : /^[A-F]$/.test(key)) ? undefined : key;
}

/** Whether a typed character is the x of `0x1F`, which as a multiplication would give 0. */
const endsHexPrefix = (typed: string, { input, cursor }: Line): boolean =>
  /\b0x$/i.test(input.slice(0, cursor) + typed.normalize('NFKC'));

const SHEET = '[aria-modal="true"]';

const isOthersBusiness = ({ target }: Event): boolean =>
  target instanceof HTMLInputElement ||
  target instanceof HTMLTextAreaElement ||
  document.querySelector(SHEET) !== null;

/** Types into an editor from a browser's keyboard. Returns how to stop. */
export function listenToKeyboard(editor: LineEditor): () => void {
  // Controls that hold the focus only because they were used: the tab's own button, and those
  // clicked since the last Tab. On them, Enter still means `=`, and Space nothing.
  let clicked = new WeakSet<Element>([document.activeElement ?? document.body]);

  // A sheet that is closed by a click hands the focus on, which the user did not choose either.
  let clickedSheet = false;

  function onFocus({ target }: FocusEvent): void {
    if (clickedSheet && target instanceof Element) clicked.add(target);
  }

  function onPointerDown({ target }: PointerEvent): void {
    const control = target instanceof Element && target.closest('button, [tabindex]');
    if (control) clicked.add(control);
    clickedSheet = target instanceof Element && target.closest(SHEET) !== null;
  }

  function onKeyDown(event: KeyboardEvent): void {
    clickedSheet = false;
    if (event.key === 'Tab') clicked = new WeakSet();
    if (event.isComposing || isOthersBusiness(event)) return;

    if ((event.ctrlKey || event.metaKey || event.altKey) && !event.getModifierState('AltGraph')) {
      const shortcut = event.altKey || event.shiftKey ? '' : event.key.toLowerCase();
      if (shortcut === 'c' && !document.getSelection()?.toString()) editor.copy();
      if (shortcut === 'z') {
        event.preventDefault();
        editor.undo();
      }
      return;
    }

    const focused = document.activeElement;
    const isChosenFocus = focused !== null && focused !== document.body && !clicked.has(focused);
    const activates = event.key === 'Enter' || event.key === ' ';
    if (activates && (isChosenFocus || event.shiftKey)) return;
    if (isChosenFocus && focused.role === 'radio' && event.key.startsWith('Arrow')) return;

    const { integer } = editor.notation();
    if (integer && endsHexPrefix(event.key, editor.record.getState()))
      return editor.refuse(refusal('notAKey', '0x'));
    const key = keyOf(event, integer);
    if (!key && !activates) {
      // Dropped in silence, the comma of 1,5 or the caret of 2^3 would leave another number.
      if (/^[^\s=]$/.test(event.key)) editor.refuse(refusal('notAKey', event.key));
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    if (key) editor[event.repeat ? 'repeat' : 'press'](key);
    // Once the user types, Enter means `=` again, and no control keeps a focus ring.
    if (focused !== document.body && focused instanceof HTMLElement) focused.blur();
  }

  function onPaste(event: ClipboardEvent): void {
    if (isOthersBusiness(event)) return;
    event.preventDefault();
    editor.paste(event.clipboardData?.getData('text/plain') ?? '');
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('pointerdown', onPointerDown, options);
  window.addEventListener('focusin', onFocus, options);
  window.addEventListener('keydown', onKeyDown, options);
  window.addEventListener('paste', onPaste, options);
  return () => listening.abort();
}
