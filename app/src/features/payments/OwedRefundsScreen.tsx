import { type OwedRefund, payments, transferReference } from '@expat/contract/payments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useAction, usePagedQuery } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import { Button, EmptyState, PagedList, PromptSheet, Screen, Segmented, toast } from '../../ui';
import { OwedRefundCard } from './OwedRefundCard';
import { useStrings } from './strings';

const views = ['failed', 'inProgress'] as const;
// A retried refund can fail again a few seconds later.
const pollMs = 5000;

export function OwedRefundsScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const [view, setView] = useState<(typeof views)[number]>('failed');
  const [repaidRefund, setRepaidRefund] = useState<OwedRefund>();
  const query = usePagedQuery(payments.listOwedRefunds, { view }, { pollMs });
  const retryRefund = useAction(payments.retryRefund, {
    refreshes: [payments.listOwedRefunds],
    onSuccess: () => toast.success(t('retried')),
  });
  const recordManualRefund = useAction(payments.recordManualRefund, {
    refreshes: [payments.listOwedRefunds],
    onSuccess: () => setRepaidRefund(undefined),
  });

  return (
    <Screen title={t('owedRefunds')}>
      <PagedList
        query={query}
        keyOf={({ paymentId }) => paymentId}
        estimatedHeight={240}
        header={
          <Segmented
            label={t('owedRefunds')}
            options={views.map((value) => ({ value, label: t(`view_${value}`) }))}
            value={view}
            onChange={setView}
          />
        }
        empty={<EmptyState icon={CircleCheck} title={t(`empty_${view}`)} detail={t('emptyDetail')} />}
        renderItem={(refund) => (
          <OwedRefundCard
            refund={refund}
            actions={
              <>
                <Button label={t('markRepaid')} variant="plain" onPress={() => setRepaidRefund(refund)} />
                <Button
                  label={common('retry')}
                  variant="secondary"
                  isCompact
                  onPress={() => retryRefund.run({ paymentId: refund.paymentId })}
                />
              </>
            }
          />
        )}
      />
      {repaidRefund && (
        <PromptSheet
          title={t('markRepaid')}
          message={t('markRepaidMessage', { amount: format.money(repaidRefund.amountFen) })}
          fieldLabel={t('transferReference')}
          schema={transferReference}
          confirmLabel={t('confirmRepaid')}
          isBusy={recordManualRefund.isRunning}
          onConfirm={(reference) => recordManualRefund.run({ paymentId: repaidRefund.paymentId, reference })}
          onClose={() => setRepaidRefund(undefined)}
        />
      )}
    </Screen>
  );
}
