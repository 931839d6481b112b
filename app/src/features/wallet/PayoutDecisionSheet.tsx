import { type Payout, wallet } from '@expat/contract/wallet';
import type { ReactNode } from 'react';
import { useAction } from '../../data';
import { useFormat } from '../../i18n';
import { PromptSheet } from '../../ui';
import { useStrings } from './strings';
import { useAccountText } from './use-account-text';

export interface PayoutDecision {
  payout: Payout;
  outcome: 'paid' | 'rejected';
}

export function PayoutDecisionSheet({
  payout,
  outcome,
  onClose,
}: PayoutDecision & { onClose: () => void }): ReactNode {
  const t = useStrings();
  const amount = useFormat().money(payout.amountFen);
  const account = useAccountText()(payout.account);
  const options = { refreshes: [wallet.listPayouts], onSuccess: onClose };
  const markPaid = useAction(wallet.markWithdrawalPaid, options);
  const rejectWithdrawal = useAction(wallet.rejectWithdrawal, options);

  return outcome === 'paid' ? (
    <PromptSheet
      title={t('markPaid')}
      message={t('markPaidMessage', { amount, account })}
      fieldLabel={t('transferReference')}
      schema={wallet.markWithdrawalPaid.input.shape.reference}
      confirmLabel={t('confirmPaid')}
      isBusy={markPaid.isRunning}
      onConfirm={(reference) => markPaid.run({ withdrawalId: payout.id, reference })}
      onClose={onClose}
    />
  ) : (
    <PromptSheet
      title={t('reject')}
      message={t(payout.member ? 'rejectMessage' : 'rejectClaimMessage', { amount })}
      fieldLabel={t('rejectionReason')}
      schema={wallet.rejectWithdrawal.input.shape.reason}
      confirmLabel={t('confirmReject')}
      isBusy={rejectWithdrawal.isRunning}
      onConfirm={(reason) => rejectWithdrawal.run({ withdrawalId: payout.id, reason })}
      onClose={onClose}
    />
  );
}
