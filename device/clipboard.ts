import * as Clipboard from 'expo-clipboard';

/** Whether the text reached the clipboard. */
export const writeClipboard = (text: string): Promise<boolean> =>
  Clipboard.setStringAsync(text).catch(() => false);

/** Empty if the system refuses, as iOS itself reports it. */
export const readClipboard = (): Promise<string> => Clipboard.getStringAsync().catch(() => '');
