import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../../data/live';
import { usePalette } from '../theme/styles';

export function usePullToRefresh(
  reload: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { brand } = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!reload) return undefined;

  function refresh(): void {
    setRefreshing(true);
    void reload?.().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={brand}
      colors={[brand]}
    />
  );
}
