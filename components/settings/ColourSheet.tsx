import { useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { LazyColourPicker } from '@/components/colourPicker/LazyColourPicker';
import { Sheet } from '@/components/ui/Sheet';
import { paletteOf, type PaletteField, type ThemeSetting } from '@/lib/theme/palette';
import { giveHaptic } from '@/state/settings';
import { setColour, theme } from '@/state/theme';
import { PalettePreview } from './PalettePreview';

function LivePreview({ draft }: { draft: StoreApi<ThemeSetting> }): ReactNode {
  return <PalettePreview setting={useStore(draft)} />;
}

interface Props {
  field: PaletteField;
  title: string;
  onClose(): void;
}

/** A drag redraws the preview alone. The whole app takes the colour when the finger lifts. */
export function ColourSheet({ field, title, onClose }: Props): ReactNode {
  const [draft] = useState(() => createStore(theme.getState));
  const preview = (colour: string): void =>
    draft.setState(({ custom }) => ({ custom: { ...custom, [field]: colour } }));
  return (
    <Sheet title={title} onClose={onClose}>
      <LivePreview draft={draft} />
      <LazyColourPicker
        start={paletteOf(draft.getInitialState())[field]}
        onChange={preview}
        onComplete={(colour) => {
          preview(colour);
          setColour(field, colour);
          giveHaptic('touch');
        }}
      />
    </Sheet>
  );
}
