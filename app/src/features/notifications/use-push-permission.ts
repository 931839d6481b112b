import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useServiceConfig, useServices } from '../../data';
import { useDevice } from '../../ports/device';
import type { Push, PushPermission } from '../../ports/push';

interface PushPermissionState {
  /** Undefined while loading, and when the server has no push service. */
  permission: PushPermission | undefined;
  /** Shows the system prompt if it has never been answered. Call it when a push first becomes useful. */
  requestPermission: () => void;
}

const queryKey = ['push-permission'];

/** The device's push port, if the server sends pushes. */
export function usePush(): Push | undefined {
  const { push } = useDevice();
  return useServiceConfig()?.push ? push : undefined;
}

export function usePushPermission(): PushPermissionState {
  const push = usePush();
  const { queryClient } = useServices();
  // A query, so that the permission is read again when the app returns from the system settings.
  const { data: permission } = useQuery({
    queryKey,
    queryFn: push ? () => push.getPermission() : skipToken,
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    async mutationFn() {
      if (push && permission === 'undetermined')
        queryClient.setQueryData(queryKey, await push.requestPermission());
    },
  });
  return { permission, requestPermission };
}
