import { useState, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Field } from '@/components/ui/Field';
import { Fill, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Tap } from '@/components/ui/Tap';
import { Body } from '@/components/ui/text';
import { RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { readHexColour, type PaletteField } from '@/lib/theme/palette';
import { giveHaptic } from '@/state/settings';
import { setColour } from '@/state/theme';
import { ColourSheet } from './ColourSheet';

const Swatch = styled(Tap)`
  width: ${TOUCH}px;
  height: ${TOUCH}px;
  border: 1px solid ${({ theme }) => theme.colours.muted};
  border-radius: ${RADIUS.md}px;
`;

const HexField = styled(Field)`
  width: ${({ theme }) => Math.round(108 * theme.sizes.fontScale)}px;
`;

/** Text that is typed but not applied. It lapses when the colour changes in another way. */
interface Draft {
  text: string;
  over: string;
  refused?: boolean;
}

export function ColourRow({ field, colour }: { field: PaletteField; colour: string }): ReactNode {
  const [draft, setDraft] = useState<Draft>();
  const [picking, setPicking] = useState(false);
  const words = useTheme().words.theme;
  const title = words.fields[field];
  if (draft && draft.over !== colour) setDraft(undefined);

  function apply(): void {
    if (!draft) return;
    const typed = readHexColour(draft.text);
    if (typed) setColour(field, typed);
    else giveHaptic('refusal');
    setDraft(typed ? undefined : { ...draft, refused: true });
  }

  return (
    <>
      <Row $gap={SPACE.md}>
        <Swatch
          testID={`palette-pick-${field}`}
          aria-label={words.pick(title)}
          style={{ backgroundColor: colour }}
          onPress={() => setPicking(true)}
        />
        <Fill>
          <Body>{title}</Body>
        </Fill>
        <HexField
          testID={`palette-${field}`}
          aria-label={words.hexField(title)}
          autoCapitalize="characters"
          enterKeyHint="done"
          value={draft?.text ?? colour}
          onChangeText={(text) => setDraft({ text, over: colour })}
          onSubmitEditing={apply}
          onBlur={apply}
        />
      </Row>
      {draft?.refused && <Notice tone="danger" text={words.notHex(draft.text.slice(0, 24))} />}
      {picking && <ColourSheet field={field} title={title} onClose={() => setPicking(false)} />}
    </>
  );
}
