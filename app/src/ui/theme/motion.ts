import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motionMs } from './tokens';

const isMotionReducedAtom = atom(false);
isMotionReducedAtom.onMount = (set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return () => subscription.remove();
};

/** How long an animation lasts: no time at all for those who asked for less motion. */
export function useMotionMs(): number {
  return useAtomValue(isMotionReducedAtom) ? 0 : motionMs;
}

/** Runs from 0 to 1 when the component appears. */
export function useEntrance(): Animated.Value {
  const duration = useMotionMs();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.bezier(0.2, 0, 0, 1),
      useNativeDriver: true,
    }).start();
  }, [progress, duration]);
  return progress;
}
