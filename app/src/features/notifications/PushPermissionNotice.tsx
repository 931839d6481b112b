import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useDevice } from '../../ports/device';
import { Notice } from '../../ui';
import { useStrings } from './strings';
import { usePushPermission } from './use-push-permission';

export function PushPermissionNotice(): ReactNode {
  const t = useStrings();
  const { permissions } = useDevice();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const handlePress = permission === 'denied' ? () => void permissions.openSettings() : requestPermission;
  return (
    <Notice icon={BellOff} text={t('permissionOff')} action={{ label: t('turnOn'), onPress: handlePress }} />
  );
}
