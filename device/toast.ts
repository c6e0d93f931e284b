import Toast from 'react-native-toast-message';

const LEAST_MS = 2000;
const MS_A_CHARACTER = 70;
/** Time to notice a slip, and to reach the button. */
const UNDO_MS = 8000;

export interface ToastOptions {
  /** Gives it an Undo button, and puts it at the top, where no tap on a tab can hit that. */
  onUndo?(): void;
  /** Whether the readout tells screen readers the same, in its own language. */
  isRead?: boolean;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.onUndo ? UNDO_MS : LEAST_MS + message.length * MS_A_CHARACTER;
  Toast.show({
    type: 'info',
    text1: message,
    visibilityTime,
    props: options,
    position: options.onUndo && 'top',
  });
}
