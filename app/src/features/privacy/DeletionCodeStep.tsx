import { accounts } from '@expat/contract/accounts';
import type { InputOf } from '@expat/contract/core/endpoint';
import { privacy } from '@expat/contract/privacy';
import type { ReactNode } from 'react';
import { useAccount, useAction, useServices } from '../../data';
import { useCommonStrings } from '../../i18n';
import { Button, Screen, Scroll, Text, toast } from '../../ui';
import { CodeField, useCodeInput, useSignOut } from '../accounts';
import { useStrings } from './strings';

interface DeletionCodeStepProps {
  balanceChoice: Omit<InputOf<typeof privacy.deleteAccount>, 'code'>;
  onBack: () => void;
}

export function DeletionCodeStep({ balanceChoice, onBack }: DeletionCodeStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { address } = useAccount();
  const { cache } = useServices();
  const { clearLocalAccount } = useSignOut();
  const input = useCodeInput();
  const resendCode = useAction(accounts.requestConfirmationCode);
  const deleteAccount = useAction(privacy.deleteAccount, {
    onSuccess() {
      clearLocalAccount();
      toast.success(t('deleted'));
    },
    onError(error) {
      cache.refresh(privacy.previewDeletion);
      input.showError(error);
    },
  });

  function handleSubmit(): void {
    if (input.validateCode()) deleteAccount.run({ ...balanceChoice, code: input.code });
  }

  return (
    <Screen
      title={common('deleteAccount')}
      onBack={onBack}
      footer={<Button label={t('deleteForever')} isBusy={deleteAccount.isRunning} onPress={handleSubmit} />}
    >
      <Scroll>
        <Text variant="display" role="heading">
          {t('confirmTitle')}
        </Text>
        <CodeField sentTo={address} input={input} onResend={() => resendCode.run({})} />
      </Scroll>
    </Screen>
  );
}
