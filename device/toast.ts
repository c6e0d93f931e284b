import Toast from 'react-native-toast-message';

const LEAST_MS = 2000;
const MS_A_CHARACTER = 70;
/** Time to notice a slip, and to reach the button. */
const UNDO_MS = 8000;

/** With `onUndo`, the toast has an Undo button. */
export function showToast(message: string, onUndo?: () => void): void {
  const visibilityTime = onUndo ? UNDO_MS : LEAST_MS + message.length * MS_A_CHARACTER;
  Toast.show({ type: 'info', text1: message, visibilityTime, props: { onUndo } });
}
