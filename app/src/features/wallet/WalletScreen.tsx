import { wallet, type WalletView } from '@expat/contract/wallet';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { EmptyState, PagedList, radius, Screen, Segmented, Skeleton } from '../../ui';
import { BalanceCard } from './BalanceCard';
import { useStrings } from './strings';
import { TipRow } from './TipRow';
import { WithdrawalCard } from './WithdrawalCard';

const views: WalletView[] = ['received', 'sent', 'withdrawals'];

export function WalletScreen({ navigation, route }: ScreenProps<'Wallet'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const view = views.find((name) => name === route.params?.view) ?? 'received';
  const query = usePagedQuery(wallet.getWallet, { view }, { live: true });
  // Every view returns the balance. The last one stays on screen while another view loads.
  const [balance, setBalance] = useState(query.firstPage);
  if (query.firstPage && query.firstPage !== balance) setBalance(query.firstPage);

  return (
    <Screen title={common('wallet')}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        estimatedHeight={view === 'withdrawals' ? 170 : 68}
        gap={view === 'withdrawals' ? 'md' : 'sm'}
        header={
          <>
            {balance && <BalanceCard availableFen={balance.availableFen} reservedFen={balance.reservedFen} />}
            {!balance && !query.error && <Skeleton height={144} borderRadius={radius.card} />}
            <Segmented
              label={t('history')}
              options={views.map((value) => ({ value, label: t(value) }))}
              value={view}
              onChange={(value) => navigation.setParams({ view: value })}
            />
          </>
        }
        empty={
          <EmptyState
            icon={HandCoins}
            title={t(`empty_${view}`)}
            detail={t(`emptyDetail_${view}`)}
            action={
              view === 'received'
                ? {
                    label: common('writeStory'),
                    variant: 'secondary',
                    onPress: () => navigation.navigate('StoryEditor'),
                  }
                : undefined
            }
          />
        }
        renderItem={(entry) =>
          entry.kind === 'withdrawal' ? <WithdrawalCard withdrawal={entry} /> : <TipRow tip={entry} />
        }
      />
    </Screen>
  );
}
