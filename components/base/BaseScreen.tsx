import { memo, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { SpeakButton } from '@/components/display/DisplayButtons';
import { DisplayCard } from '@/components/display/DisplayCard';
import { ExpressionLine } from '@/components/display/ExpressionLine';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { BASE_KEYS } from '@/components/keypad/layouts';
import { Choices } from '@/components/ui/Choices';
import { Label } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACE } from '@/constants/tokens';
import { RADIX_NAME, RADIXES } from '@/lib/expression/notation';
import { base, baseEditor, chooseBase, noteOn } from '@/state/base';
import { BaseRows } from './BaseRows';

const InputCard = styled(DisplayCard)`
  padding-left: ${SPACE.xs}px;
  flex-direction: row;
  align-items: center;
`;

/** Lies over the card's foot, so that the expression does not move when a note appears. */
const NoteText = styled(Label)`
  position: absolute;
  right: ${SPACE.lg}px;
  bottom: 2px;
  pointer-events: none;
`;

function BaseChoice(): ReactNode {
  return (
    <Choices
      label="Input base"
      testID="base-select"
      values={RADIXES}
      chosen={useStore(base, (state) => state.base)}
      nameOf={(radix) => RADIX_NAME[radix]}
      onChoose={chooseBase}
    />
  );
}

function Note(): ReactNode {
  const { colours } = useTheme();
  const note = useStore(base, noteOn);
  useAnnouncement(note);
  return (
    <NoteText testID="base-note" aria-live="polite" $size={12} $colour={colours.display.text}>
      {note}
    </NoteText>
  );
}

function Input(): ReactNode {
  const { sizes } = useTheme();
  return (
    <InputCard>
      <SpeakButton tab="base" editor={baseEditor} />
      <ExpressionLine
        tab="base"
        editor={baseEditor}
        height={Math.round(sizes.row * 1.5)}
        font={Math.round(sizes.row * 0.5 * sizes.fontScale)}
      />
      <Note />
    </InputCard>
  );
}

export const BaseScreen = memo(function BaseScreen(): ReactNode {
  return (
    <KeypadScreen tab="base" editor={baseEditor} layout={BASE_KEYS} mayScroll>
      <BaseChoice />
      <Input />
      <BaseRows />
    </KeypadScreen>
  );
});
