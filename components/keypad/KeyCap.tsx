import type { ComponentProps, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/text';
import { RADIUS } from '@/constants/tokens';
import type { PadKey } from '@/lib/expression/line';
import type { Swatch } from '@/lib/theme/colours';
import { faceOf } from './faces';

const Cap = styled.View<{ $swatch: Swatch }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-radius: ${({ theme }) => (theme.sizes.roomy ? RADIUS.lg : RADIUS.md)}px;
  border-color: ${({ $swatch }) => $swatch.border};
  background-color: ${({ $swatch }) => $swatch.fill};
`;

type Props = Omit<ComponentProps<typeof Cap>, '$swatch'> & { name: PadKey; disabled?: boolean };

/** How a key looks. */
export function KeyCap({ name, disabled, ...rest }: Props): ReactNode {
  const { colours, sizes } = useTheme();
  const { kind, icon } = faceOf(name);
  const swatch = disabled
    ? { fill: colours.page, border: colours.border, label: `${colours.muted}66` }
    : colours.keys[kind];
  const size = Math.round(sizes.key * (kind === 'clear' ? 0.4 : kind === 'number' ? 0.48 : 0.56));

  return (
    <Cap $swatch={swatch} {...rest}>
      {icon ? (
        <Icon name={icon} colour={swatch.label} size={size + 2} />
      ) : (
        <Label $bold $size={size} $colour={swatch.label} aria-hidden>
          {name === 'clear' ? 'AC' : name}
        </Label>
      )}
    </Cap>
  );
}
