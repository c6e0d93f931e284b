import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Picker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { RADIUS, SPACE } from '@/constants/tokens';

export interface ColourPickerProps {
  start: string;
  /** While a finger drags. */
  onChange(colour: string): void;
  /** When it lifts. */
  onComplete(colour: string): void;
}

const toHex = ({ hex }: { hex: string }): string => hex.slice(0, 7).toUpperCase();

/** The only module that brings in reanimated and gesture-handler. Load it on demand. */
export function ColourPicker({ start, onChange, onComplete }: ColourPickerProps): ReactNode {
  return (
    // In a browser it works by pointer alone. The hex fields serve keyboards and screen readers.
    <View testID="colour-picker" aria-hidden={Platform.OS === 'web'}>
      <GestureHandlerRootView style={{ paddingHorizontal: SPACE.sm }}>
        <Picker
          value={start}
          sliderThickness={32}
          thumbSize={32}
          style={{ gap: SPACE.lg }}
          onChangeJS={(colour) => onChange(toHex(colour))}
          onCompleteJS={(colour) => onComplete(toHex(colour))}
        >
          <Panel1 style={{ height: 160, borderRadius: RADIUS.md }} />
          <HueSlider style={{ borderRadius: RADIUS.pill }} />
        </Picker>
      </GestureHandlerRootView>
    </View>
  );
}
