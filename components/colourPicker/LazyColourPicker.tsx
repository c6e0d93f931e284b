import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Fallible } from '@/components/ui/Fallible';
import { Notice } from '@/components/ui/Notice';
import type { ColourPickerProps } from './ColourPicker';

/** The picker brings in 1.1 MB of reanimated and gesture-handler, which start-up does without. */
export const loadColourPicker = async (): Promise<{ default: ComponentType<ColourPickerProps> }> => ({
  default: (await import('./ColourPicker')).ColourPicker,
});

const ColourPicker = lazy(loadColourPicker);

export function LazyColourPicker(props: ColourPickerProps): ReactNode {
  const words = useTheme().words.theme;
  return (
    <Fallible fallback={<Notice tone="warning" text={words.noPicker} />}>
      <Suspense fallback={<ActivityIndicator aria-label={words.loadingPicker} />}>
        <ColourPicker {...props} />
      </Suspense>
    </Fallible>
  );
}
