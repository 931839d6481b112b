import { accounts } from '@expat/contract/accounts';
import { notifications, type PushDevice, pushTitle } from '@expat/contract/notifications';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useAction, useIsSocketReady, useServices, useSocketEvent } from '../../data';
import type { PushNotification } from '../../ports/push';
import { toast } from '../../ui';
import { useOpenLink } from './use-open-link';
import { usePush, usePushPermission } from './use-push-permission';
import { useUnreadNotificationCount } from './use-unread-count';

/** Sends the token on every reconnect, which also retries a failed registration. */
function useDeviceRegistration(device: PushDevice | undefined): void {
  const isSocketReady = useIsSocketReady();
  const { run: registerDevice } = useAction(notifications.registerDevice, { onError: () => undefined });
  useEffect(() => {
    if (device && isSocketReady) registerDevice(device);
  }, [device, isSocketReady, registerDevice]);
}

function usePushSubscription(): void {
  const push = usePush();
  const openLink = useOpenLink();
  const navigationRef = useContext(NavigationContainerRefContext);
  const [device, setDevice] = useState<PushDevice>();
  useDeviceRegistration(device);

  const onOpen = useEffectEvent(openLink);
  const onReceive = useEffectEvent(({ title, body, link }: PushNotification) => {
    const routeParams = Object.values(navigationRef?.getCurrentRoute()?.params ?? {});
    const isTargetOnScreen = routeParams.includes(link.split('/').pop());
    if (!isTargetOnScreen) toast.info(title === pushTitle ? body : `${title}: ${body}`, () => openLink(link));
  });

  useEffect(
    () =>
      push?.subscribe({
        onToken: setDevice,
        onOpen: (link) => onOpen(link),
        onReceive: (notification) => onReceive(notification),
      }),
    [push],
  );
}

/** Keeps the inbox current, receives pushes, and asks for permission once there is something to push. */
export function NotificationListener(): null {
  const { cache } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const isPromptDue = useUnreadNotificationCount() > 0 && permission === 'undetermined';
  usePushSubscription();

  // The account is refetched because a notification can announce a change of the Expert badge.
  useSocketEvent('inboxChanged', () =>
    cache.refresh(notifications.countUnread, notifications.listInbox, accounts.current),
  );

  useEffect(() => {
    if (isPromptDue) requestPermission();
  }, [isPromptDue, requestPermission]);

  return null;
}
