import { accounts, oneTimeCode } from '@expat/contract/accounts';
import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';
import { sessionAtom, toFailure, useAction } from '../../data';
import type { Failure } from '../../data/api-error';
import { useCommonStrings, useErrorText, useLocale } from '../../i18n';
import { Button, Screen, Scroll, Text } from '../../ui';
import { CodeField } from './CodeField';
import { useStrings } from './strings';

export function CodeStep({ address, onBack }: { address: string; onBack: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const errorText = useErrorText();
  const setSession = useSetAtom(sessionAtom);
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Failure>();
  const resend = useAction(accounts.requestCode);
  const signIn = useAction(accounts.signIn, {
    onSuccess: (session) => setSession(session),
    onError: (error) => setFailure(toFailure(error)),
  });

  function submit(typed: string): boolean {
    const isComplete = oneTimeCode.safeParse(typed).success;
    if (isComplete && !signIn.isRunning) signIn.run({ address, code: typed, locale });
    return isComplete;
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label={failure?.code === 'offline' ? common('retry') : t('signIn')}
          isBusy={signIn.isRunning}
          onPress={() => submit(code) || setFailure({ code: 'wrong_code' })}
        />
      }
    >
      <Scroll>
        <Text variant="display" role="heading">
          {t('enterCode')}
        </Text>
        <CodeField
          sentTo={address}
          value={code}
          error={failure && errorText(failure)}
          onChange={(typed) => {
            setCode(typed);
            setFailure(undefined);
            submit(typed);
          }}
          onResend={() => resend.run({ address, locale })}
        />
      </Scroll>
    </Screen>
  );
}
