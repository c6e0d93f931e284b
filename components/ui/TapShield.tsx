import { useEffect, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import { DOUBLE_TAP_MS } from '@/constants/tokens';

/** How far from the first tap of a double tap the second may land. */
const REACH = 32;

let lastTap: { left: number; top: number; time: number } | undefined;

/** A press by the keyboard or a screen reader has no place, and on the web may have no `nativeEvent`. */
export function noteTap({ nativeEvent }: Partial<GestureResponderEvent>): void {
  const { pageX = 0, pageY = 0 } = nativeEvent ?? {};
  lastTap = pageX ? { left: pageX - REACH, top: pageY - REACH, time: performance.now() } : undefined;
}

/**
 * Covers the place of the tap that has just brought it up, for as long as a double tap lasts. What
 * that tap opened or uncovered is then safe from the second half.
 */
export function TapShield({ slidesUp }: { slidesUp?: boolean }): ReactNode {
  const [tap, setTap] = useState(() =>
    lastTap && performance.now() - lastTap.time < DOUBLE_TAP_MS ? lastTap : undefined,
  );
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(undefined), tap.time + DOUBLE_TAP_MS - performance.now());
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;

  const { left } = tap;
  // As a sheet slides in, all of it above the place passes under the finger.
  const top = slidesUp ? 0 : tap.top;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      style={{
        position: 'absolute',
        zIndex: 2,
        left,
        top,
        width: 2 * REACH,
        height: tap.top - top + 2 * REACH,
      }}
      onStartShouldSetResponder={() => true}
      onTouchStart={(event) => event.stopPropagation()}
    />
  );
}

const uncoverings = createStore(() => 0);

export const shieldLastTap = (): void => uncoverings.setState((count) => count + 1);

/** For what lies over the screen: once it goes, the screen is shielded. */
export function useShieldOnClose(): void {
  useEffect(() => shieldLastTap, []);
}

export function ScreenShield(): ReactNode {
  return <TapShield key={useStore(uncoverings)} />;
}
