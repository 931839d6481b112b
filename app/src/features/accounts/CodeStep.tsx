import { accounts } from '@expat/contract/accounts';
import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';
import { sessionAtom, toFailure, useAction } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { Button, Screen, Scroll, Text } from '../../ui';
import { CodeField } from './CodeField';
import { useStrings } from './strings';
import { useCodeInput } from './use-code-input';

export function CodeStep({ address, onBack }: { address: string; onBack: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const setSession = useSetAtom(sessionAtom);
  const input = useCodeInput();
  const [wasUnreachable, setUnreachable] = useState(false);
  const resendCode = useAction(accounts.requestCode);
  const signIn = useAction(accounts.signIn, {
    onSuccess: (session) => setSession(session),
    onError(error) {
      setUnreachable(toFailure(error).code === 'offline');
      input.showError(error);
    },
  });

  function submitCode(code: string): void {
    if (!signIn.isRunning) signIn.run({ address, code, locale });
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label={wasUnreachable ? common('retry') : t('signIn')}
          isBusy={signIn.isRunning}
          onPress={() => input.validateCode() && submitCode(input.code)}
        />
      }
    >
      <Scroll>
        <Text variant="display" role="heading">
          {t('enterCode')}
        </Text>
        <CodeField
          sentTo={address}
          input={input}
          onComplete={submitCode}
          onResend={() => resendCode.run({ address, locale })}
        />
      </Scroll>
    </Screen>
  );
}
