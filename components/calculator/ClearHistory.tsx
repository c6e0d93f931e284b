import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Body, Label } from '@/components/ui/text';
import { TOUCH } from '@/constants/tokens';
import { clearHistory } from '@/state/history';

const Target = styled(Tap)`
  height: ${TOUCH}px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

/** The button that clears history, and the question that it asks first. */
export function ClearHistory({ onCleared }: { onCleared(): void }): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Target testID="history-clear" aria-label="Clear history" onPress={() => setAsking(true)}>
        <Label $size={13} $bold $tone="accentText">
          Clear
        </Label>
      </Target>
      {asking && (
        <Sheet title="Clear history?" onClose={close}>
          <Body $tone="muted">This removes every saved calculation. It cannot be undone.</Body>
          <Button
            testID="history-clear-confirm"
            look="danger"
            label="Clear history"
            onPress={() => {
              clearHistory();
              onCleared();
            }}
          />
          <Button label="Cancel" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
