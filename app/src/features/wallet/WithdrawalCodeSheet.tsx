import { accounts } from '@expat/contract/accounts';
import type { InputOf } from '@expat/contract/core/endpoint';
import { wallet } from '@expat/contract/wallet';
import type { ReactNode } from 'react';
import { useAction } from '../../data';
import { useFormat } from '../../i18n';
import { Button, Sheet, Text } from '../../ui';
import { CodeField, useCodeInput } from '../accounts';
import { useStrings } from './strings';
import { useAccountText } from './use-account-text';

export type WithdrawalRequest = Omit<InputOf<typeof wallet.requestWithdrawal>, 'code'>;

interface WithdrawalCodeSheetProps {
  request: WithdrawalRequest;
  sentTo: string;
  onRequested: () => void;
  onClose: () => void;
}

export function WithdrawalCodeSheet({
  request,
  sentTo,
  onRequested,
  onClose,
}: WithdrawalCodeSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const accountText = useAccountText();
  const input = useCodeInput();
  const resendCode = useAction(accounts.requestConfirmationCode);
  const requestWithdrawal = useAction(wallet.requestWithdrawal, {
    refreshes: [wallet.getWallet, wallet.listPayouts],
    onSuccess: onRequested,
    onError: input.showError,
  });

  function handleConfirm(): void {
    if (input.validateCode()) requestWithdrawal.run({ ...request, code: input.code });
  }

  return (
    <Sheet
      title={t('withdraw')}
      onClose={onClose}
      footer={
        <Button
          label={t('confirmWithdrawal', { amount: format.money(request.amountFen) })}
          isBusy={requestWithdrawal.isRunning}
          onPress={handleConfirm}
        />
      }
    >
      <Text tone="muted">{accountText(request.account)}</Text>
      <CodeField sentTo={sentTo} input={input} onResend={() => resendCode.run({})} />
    </Sheet>
  );
}
