import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

let latestToast: { params: ToastShowParams; expiresAtMs: number } | undefined;

/** Shows the latest toast in the topmost host, for the rest of its duration. */
export function showLatestToast(): void {
  if (!latestToast) return;
  const remainingMs = latestToast.expiresAtMs - Date.now();
  if (remainingMs > 0) Toast.show({ ...latestToast.params, visibilityTime: remainingMs });
}

function clearLatestToast(): void {
  latestToast = undefined;
}

/** The returned function's `onPress` runs when the toast is tapped. */
function createToastFunction(type: ToastKind): (text: string, onPress?: () => void) => void {
  return (text, onPress) => {
    AccessibilityInfo.announceForAccessibility(text);
    latestToast = {
      params: { type, text1: text, props: { onPress }, onHide: clearLatestToast },
      expiresAtMs: Date.now() + (type === 'success' ? 2500 : 4500),
    };
    showLatestToast();
  };
}

export const toast = {
  success: createToastFunction('success'),
  error: createToastFunction('error'),
  info: createToastFunction('info'),
  hide: (): void => Toast.hide(),
};
