import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { Card, Row } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { RADIXES } from '@/lib/expression/notation';
import { RADIX_NAME } from '@/lib/radix';
import { base, plainInBase } from '@/state/base';
import { copy } from '@/state/clipboard';
import { BaseValue } from './BaseValue';

const Rows = styled(Card)`
  flex: 1;
`;

const ResultRow = styled(Row)<{ $chosen: boolean }>`
  flex-grow: 1;
  padding-left: ${SPACE.md}px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.colours.tint : theme.colours.card)};
`;

const Name = styled(Caption)`
  margin-right: ${SPACE.sm}px;
`;

/** The value in each base. The rows scroll once wrapped values make them too tall. */
export function BaseRows(): ReactNode {
  const chosen = useStore(base, (state) => state.base);
  return (
    <Rows>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {RADIXES.map((radix) => (
          <ResultRow key={radix} $chosen={radix === chosen}>
            <Name>{RADIX_NAME[radix]}</Name>
            <BaseValue radix={radix} />
            <IconButton
              testID={`base-copy-${radix}`}
              icon="copy-outline"
              label={`Copy ${RADIX_NAME[radix]} value`}
              onPress={() => copy(plainInBase(radix, base.getState()))}
            />
          </ResultRow>
        ))}
      </ScrollView>
    </Rows>
  );
}
