import { type Payout, wallet } from '@expat/contract/wallet';
import Banknote from 'lucide-react-native/icons/banknote';
import { type ReactNode, useState } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useErrorText } from '../../i18n';
import { Button, EmptyState, Notice, PagedList, Row, Screen, Segmented } from '../../ui';
import { MemberRow } from '../profiles';
import { type PayoutDecision, PayoutDecisionSheet } from './PayoutDecisionSheet';
import { useStrings } from './strings';
import { WithdrawalCard } from './WithdrawalCard';

const views = ['waiting', 'decided'] as const;
// Keeps an editor from transferring money for a withdrawal that another has just paid.
const pollMs = 10_000;

export function PayoutsScreen(): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const account = useAccount();
  const [view, setView] = useState<(typeof views)[number]>('waiting');
  const [decision, setDecision] = useState<PayoutDecision>();
  const query = usePagedQuery(wallet.listPayouts, { view }, { pollMs });

  function renderActions(payout: Payout): ReactNode {
    if (payout.state !== 'requested') return null;
    if (payout.member?.id === account.id)
      return <Notice tone="muted" text={errorText({ code: 'own_withdrawal' })} />;
    return (
      <Row justify="flex-end" wraps>
        <Button
          label={t('reject')}
          variant="plain"
          onPress={() => setDecision({ payout, outcome: 'rejected' })}
        />
        <Button
          label={t('markPaid')}
          tone="jade"
          isCompact
          onPress={() => setDecision({ payout, outcome: 'paid' })}
        />
      </Row>
    );
  }

  return (
    <Screen title={t('payouts')}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        estimatedHeight={280}
        header={
          <Segmented
            label={t('payouts')}
            options={views.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={setView}
          />
        }
        empty={<EmptyState icon={Banknote} title={t(`empty_${view}`)} />}
        renderItem={(payout) => (
          <WithdrawalCard
            withdrawal={payout}
            header={<MemberRow member={payout.member} />}
            footer={renderActions(payout)}
          />
        )}
      />
      {decision && <PayoutDecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
