import { accounts, oneTimeCode } from '@expat/contract/accounts';
import type { InputOf } from '@expat/contract/core/endpoint';
import { privacy } from '@expat/contract/privacy';
import { type ReactNode, useState } from 'react';
import { useAccount, useAction, useServices } from '../../data';
import { useErrorText } from '../../i18n';
import { Button, Screen, Scroll, Text, toast } from '../../ui';
import { CodeField, useSignOut } from '../accounts';
import { useStrings } from './strings';

interface DeletionCodeStepProps {
  balanceChoice: Omit<InputOf<typeof privacy.deleteAccount>, 'code'>;
  onBack: () => void;
}

export function DeletionCodeStep({ balanceChoice, onBack }: DeletionCodeStepProps): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const { address } = useAccount();
  const { cache } = useServices();
  const { forgetAccount } = useSignOut();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const resendCode = useAction(accounts.requestConfirmationCode);
  const deleteAccount = useAction(privacy.deleteAccount, {
    onSuccess() {
      forgetAccount();
      toast.success(t('deleted'));
    },
    onError(error) {
      cache.refresh(privacy.previewDeletion);
      setErrorMessage(errorText(error));
    },
  });

  function handleSubmit(): void {
    if (oneTimeCode.safeParse(code).success) deleteAccount.run({ ...balanceChoice, code });
    else setErrorMessage(errorText({ code: 'wrong_code' }));
  }

  function handleChange(value: string): void {
    setCode(value);
    setErrorMessage(undefined);
  }

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      footer={<Button label={t('deleteForever')} isBusy={deleteAccount.isRunning} onPress={handleSubmit} />}
    >
      <Scroll>
        <Text variant="display" role="heading">
          {t('confirmTitle')}
        </Text>
        <CodeField
          sentTo={address}
          value={code}
          error={errorMessage}
          onChange={handleChange}
          onResend={() => resendCode.run({})}
        />
      </Scroll>
    </Screen>
  );
}
