import { useState, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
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

const ICONS = { light: 'sunny-outline', dark: 'moon-outline', custom: 'color-palette-outline' } as const;

function PaletteEditor({ setting }: { setting: ThemeSetting }): ReactNode {
  const words = useTheme().words.theme;
  const palette = paletteOf(setting);
  // Reset also empties the fields of text that was never applied.
  const [resets, setResets] = useState(0);
  return (
    <Block>
      {/* Above the notices, which would move it from under a finger as a field lost focus. */}
      <Row>
        <Fill>
          <Body $bold>{words.yourColours}</Body>
        </Fill>
        <Button
          testID="palette-reset"
          icon="refresh"
          label={words.reset}
          onPress={() => {
            resetPalette();
            setResets(resets + 1);
          }}
        />
      </Row>
      <PalettePreview setting={setting} />
      {!isReadable(palette.displayText, palette.background) && (
        <Notice testID="palette-warning" tone="warning" text={words.hardToRead} />
      )}
      {PALETTE_FIELDS.map((field) => (
        <ColourRow key={`${field}${resets}`} field={field} colour={palette[field]} />
      ))}
    </Block>
  );
}

export function ThemeSection(): ReactNode {
  const words = useTheme().words.theme;
  const setting = useStore(theme);
  const { mode } = setting;
  return (
    <Section title={words.title}>
      <Block $first>
        <Choices
          label={words.title}
          testID="setting-theme"
          values={THEME_MODES}
          chosen={mode}
          nameOf={(option) => words.modes[option]}
          iconOf={(option) => ICONS[option]}
          onChoose={chooseTheme}
        />
      </Block>
      {mode === 'custom' && <PaletteEditor setting={setting} />}
    </Section>
  );
}
