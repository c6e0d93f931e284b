import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACE } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';

const Group = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${({ theme }) => theme.sizes.keyGap}px;
`;

const Chip = styled(Button)`
  flex-grow: 1;
  padding: 0 ${SPACE.xs}px;
`;

interface Props<T> extends Pick<ButtonProps, 'growth'> {
  label: string;
  /** Each chip's test ID is this, a hyphen and its value. */
  testID: string;
  values: readonly T[];
  chosen: T;
  nameOf(value: T): string;
  iconOf?(value: T): IconName;
  onChoose(value: T): void;
}

/** A row of pill chips, of which one is chosen. */
export function Choices<T extends string | number>(props: Props<T>): ReactNode {
  const { label, testID, values, chosen, nameOf, iconOf, growth, onChoose } = props;
  return (
    <Group collapsable={false} role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Chip
          key={value}
          testID={`${testID}-${value}`}
          role="radio"
          aria-checked={value === chosen}
          look={value === chosen ? 'solid' : 'plain'}
          label={nameOf(value)}
          growth={growth}
          icon={iconOf?.(value)}
          onPress={() => value !== chosen && onChoose(value)}
        />
      ))}
    </Group>
  );
}
