import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Spoken } from '@/components/display/Spoken';
import { IconButton } from '@/components/ui/IconButton';
import { divided, Row } from '@/components/ui/layout';
import { ListCard } from '@/components/ui/ListCard';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { RADIX_NAME, RADIXES } from '@/lib/expression/notation';
import { base, plainInBase, readInBase } from '@/state/base';
import { copy } from '@/state/clipboard';
import { BaseValue } from './BaseValue';

const ResultRow = styled(Row)<{ $first: boolean; $chosen: boolean }>`
  ${divided}
  min-height: ${({ theme }) => theme.sizes.listRow}px;
  flex-grow: 1;
  padding-left: ${SPACE.md}px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.colours.tint : theme.colours.card)};
`;

const Name = styled(Caption)`
  margin-right: ${SPACE.sm}px;
`;

/** The value in each base. The rows scroll once wrapped values make them too tall. */
export function BaseRows(): ReactNode {
  const { colours, sizes, words } = useTheme();
  const chosen = useStore(base, (state) => state.base);
  return (
    <ListCard>
      {RADIXES.map((radix, index) => (
        <ResultRow key={radix} $first={index === 0} $chosen={radix === chosen}>
          <Spoken testID={`base-row-${radix}`} read={(inOtherMode) => readInBase(radix, inOtherMode)}>
            <Name>{RADIX_NAME[radix]}</Name>
            <BaseValue radix={radix} ground={radix === chosen ? colours.tint : colours.card} />
          </Spoken>
          <IconButton
            testID={`base-copy-${radix}`}
            icon="copy-outline"
            label={words.base.copy(RADIX_NAME[radix])}
            style={{ height: sizes.listRow, marginVertical: -1 }}
            onPress={() => copy(plainInBase(radix, base.getState()))}
          />
        </ResultRow>
      ))}
    </ListCard>
  );
}
