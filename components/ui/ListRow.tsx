import styled from 'styled-components/native';
import { SPACE } from '@/constants/tokens';
import { divided } from './layout';
import { Tap } from './Tap';

/** A row of a card that is one control. */
export const ListRow = styled(Tap)<{ $first?: boolean; $chosen?: boolean }>`
  ${divided}
  min-height: 52px;
  padding: ${SPACE.sm}px ${SPACE.md}px;
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.md}px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.colours.tint : theme.colours.card)};
`;
