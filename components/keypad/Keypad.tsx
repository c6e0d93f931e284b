import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import type { PadKey } from '@/lib/expression/line';
import { allows } from '@/lib/expression/notation';
import { isDigit } from '@/lib/expression/tokens';
import type { LineEditor } from '@/state/lineEditor';
import { styleOf, voice } from '@/state/voice';
import { faceOf } from './faces';
import type { KeypadInput } from './input';
import { KeyCap } from './KeyCap';
import type { Layout } from './layouts';

const Pad = styled.View`
  margin: ${({ theme }) => -theme.sizes.keyGap / 2}px;
`;

/** A keypad of four rows has the room for taller keys. */
const KeyRow = styled.View<{ $tall: boolean }>`
  flex-direction: row;
  height: ${({ theme: { sizes }, $tall }) => ($tall ? sizes.tallKey : sizes.key) + sizes.keyGap}px;
`;

const Cell = styled.View<{ $share: number }>`
  width: ${({ $share }) => $share * 100}%;
  padding: ${({ theme }) => theme.sizes.keyGap / 2}px;
`;

interface Props {
  tab: string;
  editor: LineEditor;
  layout: Layout;
  input: KeypadInput;
}

export function Keypad({ tab, editor, layout, input }: Props): ReactNode {
  const { words } = useTheme();
  const notation = useStore(editor.record, editor.notation);
  const { tag, symbols, keyNames } = useStore(voice, (setting) => styleOf(setting).language);
  const names: Partial<Record<PadKey, string>> = { ...symbols, ...keyNames };
  return (
    <Pad {...(tag !== words.tag && { lang: tag })} testID={`${tab}-keypad`} {...input.pad}>
      {layout.map((row) => (
        <KeyRow key={row[0]} $tall={layout.length <= 4}>
          {[...new Set(row)].map((key) => {
            const { id } = faceOf(key);
            const disabled = isDigit(key) && !allows(notation, key);
            return (
              <Cell key={key} $share={row.filter((cell) => cell === key).length / row.length}>
                <KeyCap
                  name={key}
                  testID={`${tab}-key-${id}`}
                  accessible
                  role="button"
                  aria-label={names[key] ?? key}
                  accessibilityLanguage={tag}
                  aria-disabled={disabled}
                  disabled={disabled}
                  tabIndex={disabled ? -1 : 0}
                  {...input.key(key, words)}
                />
              </Cell>
            );
          })}
        </KeyRow>
      ))}
    </Pad>
  );
}
