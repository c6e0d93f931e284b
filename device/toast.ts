import Toast from 'react-native-toast-message';

export interface ToastOptions {
  /** Gives it an Undo button. */
  onUndo?(): void;
  /** Whether the readout tells screen readers the same, in its own language. */
  isRead?: boolean;
}

export const showToast = (text: string, visibilityTime: number, options: ToastOptions): void =>
  Toast.show({ type: 'info', text1: text, visibilityTime, props: options });

export const hideToast = (): void => Toast.hide();
