import * as Clipboard from 'expo-clipboard';
import { orLog } from './log';

/** Whether the text reached the clipboard. */
export const writeClipboard = (text: string): Promise<boolean> =>
  Clipboard.setStringAsync(text).catch(orLog('copy', false));

/** Empty if the system refuses, as iOS itself reports it. */
export const readClipboard = (): Promise<string> => Clipboard.getStringAsync().catch(orLog('paste', ''));
