import { useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { LazyColourPicker } from '@/components/colourPicker/LazyColourPicker';
import { Sheet } from '@/components/ui/Sheet';
import type { Palette, PaletteField } from '@/lib/theme/palette';
import { giveHaptic } from '@/state/settings';
import { setColour, theme } from '@/state/theme';
import { PalettePreview } from './PalettePreview';

function LivePreview({ draft }: { draft: StoreApi<Palette> }): ReactNode {
  return <PalettePreview palette={useStore(draft)} />;
}

interface Props {
  field: PaletteField;
  title: string;
  onClose(): void;
}

/** A drag redraws the preview alone. The whole app takes the colour when the finger lifts. */
export function ColourSheet({ field, title, onClose }: Props): ReactNode {
  const [draft] = useState(() => createStore(() => theme.getState().custom));
  return (
    <Sheet title={title} onClose={onClose}>
      <LivePreview draft={draft} />
      <LazyColourPicker
        start={draft.getInitialState()[field]}
        onChange={(colour) => draft.setState({ [field]: colour })}
        onComplete={(colour) => {
          draft.setState({ [field]: colour });
          setColour(field, colour);
          giveHaptic('touch');
        }}
      />
    </Sheet>
  );
}
