import { writeClipboard } from '@/device/clipboard';
import { showMessage } from './messages';

/** `text` is undefined when the display shows no value. */
export async function copy(text: string | undefined): Promise<void> {
  if (text === undefined) showMessage('There is no result to copy');
  else showMessage((await writeClipboard(text)) ? 'Copied' : 'Could not copy');
}
