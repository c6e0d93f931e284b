import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Themed } from '@/components/theme/Themed';
import { Button } from '@/components/ui/Button';
import { Body } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { currentWords } from '@/state/words';

const Page = styled.View`
  flex: 1;
  padding: ${SPACE.xl}px;
  gap: ${SPACE.md}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colours.page};
`;

const Line = styled(Body)`
  text-align: center;
`;

/** Stands in for a screen that failed to draw. Under a tab's route, the other tabs still work. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { frame } = currentWords();
  return (
    <Themed tab="calculator">
      <Page role="main">
        <Line role="heading" $size={20} $bold>
          {frame.broken}
        </Line>
        <Line $tone="muted">{frame.dataIsSafe}</Line>
        <Button testID="error-retry" look="solid" icon="refresh" label={frame.tryAgain} onPress={retry} />
      </Page>
    </Themed>
  );
}
