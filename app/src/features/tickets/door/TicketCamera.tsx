import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, useWindowDimensions, View } from 'react-native';
import { useCommonStrings } from '../../../i18n';
import { useDevice } from '../../../ports/device';
import { Notice, radius, themedStyles } from '../../../ui';
import { createScanFilter } from './scan-filter';
import { useStrings } from './strings';

/** Undefined while the prompt is open. It is read again when the editor returns from Settings. */
function useCameraPermission(): boolean | undefined {
  const { permissions } = useDevice();
  const [isGranted, setGranted] = useState<boolean>();

  useEffect(() => {
    void permissions.request('camera').then(setGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void permissions.isGranted('camera').then(setGranted);
    });
    return () => subscription.remove();
  }, [permissions]);
  return isGranted;
}

export function TicketCamera({ onScan }: { onScan: (content: string) => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const { scanner, permissions } = useDevice();
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isGranted = useCameraPermission();
  const [hasFailed, setFailed] = useState(false);
  const [isNewScan] = useState(createScanFilter);

  function handleScan(content: string): void {
    if (isNewScan(content, Date.now())) onScan(content);
  }

  if (isGranted === false) {
    const action = { label: t('openSettings'), onPress: () => void permissions.openSettings() };
    return <Notice icon={CameraOff} text={t('cameraDenied')} action={action} />;
  }
  if (hasFailed) {
    const action = { label: common('retry'), onPress: () => setFailed(false) };
    return <Notice icon={CameraOff} text={t('cameraFailed')} action={action} />;
  }
  return (
    <View style={[styles.frame, { height: windowHeight * 0.28 }]}>
      {isGranted && isFocused && <scanner.View onScan={handleScan} onError={() => setFailed(true)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.black },
}));
