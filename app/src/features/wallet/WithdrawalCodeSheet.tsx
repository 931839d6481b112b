import { accounts, oneTimeCode } from '@expat/contract/accounts';
import type { InputOf } from '@expat/contract/core/endpoint';
import { wallet } from '@expat/contract/wallet';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data';
import { useErrorText, useFormat } from '../../i18n';
import { Button, Sheet, Text } from '../../ui';
import { CodeField } from '../accounts';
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
  const errorText = useErrorText();
  const accountText = useAccountText();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const resendCode = useAction(accounts.requestConfirmationCode);
  const requestWithdrawal = useAction(wallet.requestWithdrawal, {
    refreshes: [wallet.getWallet, wallet.listPayouts],
    onSuccess: onRequested,
    onError: (failure) => setError(errorText(failure)),
  });

  function handleConfirm(): void {
    if (oneTimeCode.safeParse(code).success) requestWithdrawal.run({ ...request, code });
    else setError(errorText({ code: 'wrong_code' }));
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
      <CodeField
        sentTo={sentTo}
        value={code}
        error={error}
        onChange={(typedCode) => {
          setCode(typedCode);
          setError(undefined);
        }}
        onResend={() => resendCode.run({})}
      />
    </Sheet>
  );
}
