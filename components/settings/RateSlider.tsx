import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { TOUCH } from '@/constants/tokens';
import { RATE } from '@/state/voice';

export interface RateSliderProps {
  rate: number;
  onChange(rate: number): void;
}

export function RateSlider({ rate, onChange }: RateSliderProps): ReactNode {
  const { colours } = useTheme();
  return (
    <Slider
      testID="setting-rate"
      accessibilityLabel="Speed"
      accessibilityValue={{ text: `${rate} times` }}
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
  );
}
