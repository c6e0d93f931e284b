import styled, { css } from 'styled-components/native';
import { MAX_WIDTH, RADIUS } from '@/constants/tokens';

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Fill = styled.View`
  flex: 1;
`;

export const cardLook = css`
  background-color: ${({ theme }) => theme.colours.card};
  border-color: ${({ theme }) => theme.colours.border};
  border-width: 1px;
  border-radius: ${RADIUS.lg}px;
  overflow: hidden;
`;

export const Card = styled.View`
  ${cardLook}
`;

export const centred = css`
  width: 100%;
  max-width: ${MAX_WIDTH}px;
  align-self: center;
`;

/** The hairline above each row of a list but the first. */
export const divided = css<{ $first?: boolean }>`
  border-top-width: ${({ $first }) => ($first ? 0 : 1)}px;
  border-color: ${({ theme }) => theme.colours.border};
`;
