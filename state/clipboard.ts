import { writeClipboard } from '@/device/clipboard';
import { showMessage } from './messages';
import { tell } from './readout';
import { currentWords } from './words';

/** `text` is undefined when the display shows no value. */
export async function copy(text: string | undefined): Promise<void> {
  if (text !== undefined && (await writeClipboard(text))) {
    showMessage(currentWords().frame.copied, { isRead: true });
    return tell(({ language }) => language.words.copied);
  }
  const reason = text === undefined ? 'noResult' : 'notCopied';
  showMessage(currentWords().reasons[reason], { isRead: true, isPassing: true });
  tell(({ language }) => language.reasons[reason]);
}
