import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Tap, type TapProps } from '@/components/ui/Tap';

const FILL_ROW = { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' } as const;

interface Props extends Omit<TapProps, 'onPress'> {
  read(inOtherMode: boolean): void;
}

/** Holds a value that a tap reads aloud. */
export function Spoken({ read, style, ...rest }: Props): ReactNode {
  const { words } = useTheme();
  return (
    <Tap
      accessibilityHint={words.display.readsResult}
      style={[FILL_ROW, style]}
      onPress={() => read(false)}
      longPress={{ label: words.tools.otherMode, run: () => read(true) }}
      {...rest}
    />
  );
}
