import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Fill, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Body } from '@/components/ui/text';
import { PALETTE_FIELDS, paletteOf, THEME_MODES, type ThemeSetting } from '@/lib/theme/palette';
import { isReadable } from '@/lib/theme/shades';
import { chooseTheme, resetPalette, theme } from '@/state/theme';
import { ColourRow } from './ColourRow';
import { PalettePreview } from './PalettePreview';
import { Block, Section } from './rows';

const MODES = {
  light: { name: 'Light', icon: 'sunny-outline' },
  dark: { name: 'Dark', icon: 'moon-outline' },
  custom: { name: 'Custom', icon: 'color-palette-outline' },
} as const;

function PaletteEditor({ setting }: { setting: ThemeSetting }): ReactNode {
  const palette = paletteOf(setting);
  // Reset also empties the fields of text that was never applied.
  const [resets, setResets] = useState(0);
  return (
    <Block>
      {/* Above the notices, which would move it from under a finger as a field lost focus. */}
      <Row>
        <Fill>
          <Body $bold>Your colours</Body>
        </Fill>
        <Button
          testID="palette-reset"
          icon="refresh"
          label="Reset"
          onPress={() => {
            resetPalette();
            setResets(resets + 1);
          }}
        />
      </Row>
      <PalettePreview setting={setting} />
      {!isReadable(palette.displayText, palette.background) && (
        <Notice
          testID="palette-warning"
          tone="warning"
          text="The display text is hard to read on this background."
        />
      )}
      {PALETTE_FIELDS.map((field) => (
        <ColourRow key={`${field}${resets}`} field={field} colour={palette[field]} />
      ))}
    </Block>
  );
}

export function ThemeSection(): ReactNode {
  const setting = useStore(theme);
  const { mode } = setting;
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
          onChoose={chooseTheme}
        />
      </Block>
      {mode === 'custom' && <PaletteEditor setting={setting} />}
    </Section>
  );
}
