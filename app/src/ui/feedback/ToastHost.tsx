import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useIsOnline } from '../../data/live';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { themedStyles } from '../theme/styles';
import { gutter, radius, space } from '../theme/tokens';
import { showLatestToast, type ToastKind } from './toast';

const icons = { success: CircleCheck, error: CircleAlert, info: Info };
// A toast appears below these two, which must stay visible.
const headerHeight = 56;
const offlineBannerHeight = 36;

type ToastParams = ToastConfigParams<{ onPress?: () => void } | undefined>;

function ToastCard({ type, text1, isVisible, hide, props }: ToastParams): ReactNode {
  const styles = useStyles();
  // The library only slides a finished toast away, where a screen reader would still find it.
  if (!isVisible) return null;

  function press(): void {
    hide();
    props?.onPress?.();
  }
  return (
    <Touchable label={null} testID="toast" onPress={press} style={styles.toast}>
      <Icon shape={icons[type as ToastKind]} tone="onAccent" />
      <Text variant="label" tone="onAccent">
        {text1}
      </Text>
    </Touchable>
  );
}

const renderToast = (params: ToastParams): ReactNode => <ToastCard {...params} />;
const config: ToastConfig = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactNode {
  // A toast raised just before a modal closes moves to the host underneath.
  useEffect(() => {
    return () => showLatestToast();
  }, []);
  const topOffset = useSafeAreaInsets().top + headerHeight + (useIsOnline() ? 0 : offlineBannerHeight);
  return <Toast config={config} topOffset={topOffset} />;
}

const useStyles = themedStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
}));
