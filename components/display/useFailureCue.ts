import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import type { StoreApi } from 'zustand';

const SHAKE_MS = 360;
const STILL_MS = 700;
const SWINGS = { inputRange: [0, 0.15, 0.35, 0.55, 0.75, 1], outputRange: [0, -10, 9, -6, 4, 0] };

interface FailureCue {
  shift: Animated.AnimatedInterpolation<number>;
  /** Whether the still cue shows, which replaces the shake under reduced motion. */
  outlined: boolean;
}

/** Shakes each time `failures` counts up. */
export function useFailureCue(failures: StoreApi<number>): FailureCue {
  const [progress] = useState(() => new Animated.Value(0));
  const [outlined, setOutlined] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = failures.subscribe(async () => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) {
        setOutlined(true);
        clearTimeout(timer);
        timer = setTimeout(() => setOutlined(false), STILL_MS);
        return;
      }
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: SHAKE_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [failures, progress]);

  return { shift: progress.interpolate(SWINGS), outlined };
}
