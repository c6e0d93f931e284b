import { useCallback, useState, type ReactNode } from 'react';
import { DisplayButton } from '@/components/display/DisplayButtons';
import { Sheet } from '@/components/ui/Sheet';
import { HistoryStrip } from './HistoryStrip';

/** Opens the history in a sheet, on a screen with no room for a row of it. */
export function HistoryButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = useCallback(() => setIsOpen(false), []);
  return (
    <>
      <DisplayButton
        testID="history-open"
        icon="time-outline"
        label="History"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet tall title="History" onClose={close}>
          <HistoryStrip onDone={close} />
        </Sheet>
      )}
    </>
  );
}
