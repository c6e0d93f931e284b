import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TOUCH } from '@/constants/tokens';
import { RATE } from '@/state/voice';

export interface RateSliderProps {
  rate: number;
  onChange(rate: number): void;
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader adjusts the view around the slider, since VoiceOver cannot adjust the library's own. */
export function RateSlider({ rate, onChange }: RateSliderProps): ReactNode {
  const { colours, words } = useTheme();
  return (
    <View
      testID="setting-rate"
      accessible
      accessibilityRole="adjustable"
      aria-label={words.voice.speed}
      aria-valuetext={words.voice.times(rate)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(rate + (actionName === 'increment' ? RATE.step : -RATE.step))
      }
    >
      <Slider
        testID="setting-rate-track"
        importantForAccessibility="no-hide-descendants"
        style={{ height: TOUCH }}
        minimumValue={RATE.least}
        maximumValue={RATE.most}
        step={RATE.step}
        value={rate}
        onValueChange={onChange}
        minimumTrackTintColor={colours.accentText}
        maximumTrackTintColor={colours.muted}
        thumbTintColor={colours.accentText}
      />
    </View>
  );
}
