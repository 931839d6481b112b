import type { Position } from '@expat/contract/geo';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type Device, useDevice } from '../../ports/device';
import { toast } from '../../ui';
import { useStrings } from './strings';

interface DevicePosition {
  /** Null without the permission or a fix. Reading it never prompts. */
  position: Position | null;
  /** Prompts for the permission. Resolves to null after telling the member why there is no position. */
  requestPosition: () => Promise<Position | null>;
}

interface PositionQuery {
  queryKey: string[];
  queryFn: () => Promise<Position | null>;
  networkMode: 'always';
  staleTime: number;
}

export function createPositionQuery({ permissions, location }: Device): PositionQuery {
  return {
    queryKey: ['device position'],
    queryFn: async () =>
      (await permissions.isGranted('location')) ? location.current().catch(() => null) : null,
    networkMode: 'always',
    staleTime: 2 * 60_000,
  };
}

export function useDevicePosition(): DevicePosition {
  const t = useStrings();
  const device = useDevice();
  const queryClient = useQueryClient();
  const positionQuery = createPositionQuery(device);

  async function requestPosition(): Promise<Position | null> {
    const isGranted = await device.permissions.request('location');
    // A read that started before the prompt would resolve to null.
    await queryClient.cancelQueries({ queryKey: positionQuery.queryKey });
    const position = await queryClient.fetchQuery({ ...positionQuery, staleTime: 0 });
    if (!isGranted) toast.info(t('locationDenied'), () => void device.permissions.openSettings());
    else if (!position) toast.error(t('locationUnavailable'));
    return position;
  }

  return { position: useQuery(positionQuery).data ?? null, requestPosition };
}
