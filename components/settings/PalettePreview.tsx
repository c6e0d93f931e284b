import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { DisplayCard } from '@/components/display/DisplayCard';
import { KeyCap } from '@/components/keypad/KeyCap';
import { Themed } from '@/components/theme/Themed';
import { Card } from '@/components/ui/layout';
import { Label } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { paletteOf, type ThemeSetting } from '@/lib/theme/palette';

const Page = styled(Card)`
  padding: ${SPACE.sm}px;
  gap: ${SPACE.sm}px;
  background-color: ${({ theme }) => theme.colours.page};
`;

const SampleDisplay = styled(DisplayCard)`
  padding: ${SPACE.sm}px ${SPACE.lg}px;
  align-items: flex-end;
`;

const Keys = styled.View`
  height: ${({ theme }) => theme.sizes.key}px;
  flex-direction: row;
  gap: ${({ theme }) => theme.sizes.keyGap}px;
`;

/** A small calculator in a palette's colours. */
export function PalettePreview({ setting }: { setting: ThemeSetting }): ReactNode {
  return (
    <Themed tab="calculator" setting={setting}>
      <Page testID="palette-preview" accessible role="img" aria-label={useTheme().words.theme.preview}>
        <SampleDisplay>
          <Label $size={24} $bold $colour={paletteOf(setting).displayText} aria-hidden>
            1,234.5
          </Label>
        </SampleDisplay>
        <Keys>
          {(['7', '8', '×', '='] as const).map((key) => (
            <KeyCap key={key} name={key} />
          ))}
        </Keys>
      </Page>
    </Themed>
  );
}
