import { colord } from 'colord';
import { useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Picker, {
  HueSlider,
  Panel1,
  type ColorFormatsObject,
  type ColorPickerRef,
} from 'reanimated-color-picker';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACE } from '@/constants/tokens';

export interface ColourPickerProps {
  start: string;
  /** While a finger drags. */
  onChange(colour: string): void;
  /** When it lifts. */
  onComplete(colour: string): void;
}

/** Below this saturation or brightness, in percent, a hue does not show. */
const FAINT = 10;
const VIVID = 60;

/** The only module that brings in reanimated and gesture-handler. Load it on demand. */
export function ColourPicker({ start, onChange, onComplete }: ColourPickerProps): ReactNode {
  const words = useTheme().words.theme;
  const picker = useRef<ColorPickerRef>(null);
  const hue = useRef(colord(start).toHsv().h);

  /** White, grey and black have every hue, so a move of the hue bar gives them some colour to show it. */
  function picked({ hex, hsv }: ColorFormatsObject): string {
    const [h = 0, s = 0, v = 0] = hsv.match(/[\d.]+/g)?.map(Number) ?? [];
    const isLost = Math.abs(h - hue.current) > 1 && Math.min(s, v) < FAINT;
    if (isLost || Math.min(s, v) >= FAINT) hue.current = h;
    if (!isLost) return hex.slice(0, 7).toUpperCase();
    const shown = colord({ h, s: s < FAINT ? VIVID : s, v: v < FAINT ? VIVID : v }).toHex();
    picker.current?.setColor(shown, 0);
    return shown.toUpperCase();
  }

  return (
    // In a browser it works by pointer alone. The hex fields serve keyboards and screen readers.
    <View testID="colour-picker" aria-hidden={Platform.OS === 'web'}>
      <GestureHandlerRootView style={{ paddingHorizontal: SPACE.sm }}>
        <Picker
          ref={picker}
          value={start}
          sliderThickness={32}
          thumbSize={32}
          style={{ gap: SPACE.lg }}
          onChangeJS={(colour) => onChange(picked(colour))}
          onCompleteJS={(colour) => onComplete(picked(colour))}
        >
          <Panel1
            accessibilityLabel={words.shade}
            accessibilityHint={words.shadeHint}
            style={{ height: 160, borderRadius: RADIUS.md }}
          />
          <HueSlider accessibilityLabel={words.hue} style={{ borderRadius: RADIUS.pill }} />
        </Picker>
      </GestureHandlerRootView>
    </View>
  );
}
