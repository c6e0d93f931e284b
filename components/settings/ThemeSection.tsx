import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Body } from '@/components/ui/text';
import { PALETTE_FIELDS, THEME_MODES, type Palette } from '@/lib/theme/palette';
import { isReadable } from '@/lib/theme/shades';
import { resetPalette, theme } from '@/state/theme';
import { ColourRow } from './ColourRow';
import { PalettePreview } from './PalettePreview';
import { Block, Section } from './rows';

const MODES = {
  light: { name: 'Light', icon: 'sunny-outline' },
  dark: { name: 'Dark', icon: 'moon-outline' },
  custom: { name: 'Custom', icon: 'color-palette-outline' },
} as const;

function PaletteEditor({ palette }: { palette: Palette }): ReactNode {
  // Reset also empties the fields of text that was never applied.
  const [resets, setResets] = useState(0);
  return (
    <Block>
      <PalettePreview palette={palette} />
      {!isReadable(palette.displayText, palette.background) && (
        <Body testID="palette-warning" role="alert" $size={13} $tone="warning">
          The display text is hard to read on this background.
        </Body>
      )}
      {PALETTE_FIELDS.map((field) => (
        <ColourRow key={`${field}${resets}`} field={field} colour={palette[field]} />
      ))}
      <Button
        testID="palette-reset"
        icon="refresh"
        label="Reset"
        onPress={() => {
          resetPalette();
          setResets(resets + 1);
        }}
      />
    </Block>
  );
}

export function ThemeSection(): ReactNode {
  const { mode, custom } = useStore(theme);
  return (
    <Section title="Theme">
      <Block $first>
        <Choices
          label="Theme"
          testID="setting-theme"
          values={THEME_MODES}
          chosen={mode}
          nameOf={(option) => MODES[option].name}
          iconOf={(option) => MODES[option].icon}
          onChoose={(option) => theme.setState({ mode: option })}
        />
      </Block>
      {mode === 'custom' && <PaletteEditor palette={custom} />}
    </Section>
  );
}
