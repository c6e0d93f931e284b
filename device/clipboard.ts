import * as Clipboard from 'expo-clipboard';

/** Whether the text reached the clipboard. */
export const writeClipboard = (text: string): Promise<boolean> =>
  Clipboard.setStringAsync(text).catch(() => false);

/** Null if the system refuses. */
export const readClipboard = (): Promise<string | null> => Clipboard.getStringAsync().catch(() => null);
