import { writeClipboard } from '@/device/clipboard';
import { showToast } from '@/device/toast';

/** `text` is undefined when the display shows no value. */
export async function copy(text: string | undefined): Promise<void> {
  if (text === undefined) showToast('There is no result to copy');
  else showToast((await writeClipboard(text)) ? 'Copied' : 'Could not copy');
}
