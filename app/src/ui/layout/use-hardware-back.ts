import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `onBack` is set. The handler set last takes precedence. */
export function useHardwareBack(onBack: (() => void) | null | undefined): void {
  const isEnabled = Platform.OS === 'android' && Boolean(onBack);
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
