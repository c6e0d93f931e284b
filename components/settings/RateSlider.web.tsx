import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { TOUCH } from '@/constants/tokens';
import { RATE } from '@/state/voice';
import type { RateSliderProps } from './RateSlider';

/** The browser's own slider, as the library's web version takes no keyboard. */
export function RateSlider({ rate, onChange }: RateSliderProps): ReactNode {
  const { colours, words } = useTheme();
  return (
    <input
      type="range"
      data-testid="setting-rate"
      aria-label={words.voice.speed}
      aria-valuetext={words.voice.times(rate)}
      style={{ height: TOUCH, margin: 0, accentColor: colours.accentText }}
      min={RATE.least}
      max={RATE.most}
      step={RATE.step}
      value={rate}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
    />
  );
}
