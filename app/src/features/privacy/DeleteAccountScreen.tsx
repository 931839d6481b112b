import { accounts } from '@expat/contract/accounts';
import { privacy } from '@expat/contract/privacy';
import { payoutAccount as payoutAccountSchema } from '@expat/contract/wallet';
import { type ReactNode, useState } from 'react';
import { useAction, useApiQuery } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import { Button, LoadedScroll, Notice, RowGroup, Screen, Scroll, Section, SwitchRow } from '../../ui';
import { emptyPayoutAccount, PayoutAccountFields } from '../wallet';
import { DeletionCodeStep } from './DeletionCodeStep';
import { DeletionConsequences } from './DeletionConsequences';
import { useStrings } from './strings';

export function DeleteAccountScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const query = useApiQuery(privacy.previewDeletion, {});
  const [step, setStep] = useState<'consequences' | 'balance' | 'code'>('consequences');
  const [claimsBalance, setClaimsBalance] = useState(true);
  const [payoutAccount, setPayoutAccount] = useState(emptyPayoutAccount);
  const [showErrors, setShowErrors] = useState(false);
  const [isCodeSent, setCodeSent] = useState(false);
  const requestCode = useAction(accounts.requestConfirmationCode, {
    onSuccess() {
      setCodeSent(true);
      setStep('code');
    },
  });

  const availableFen = query.data?.availableFen ?? 0;
  const amount = format.money(availableFen);
  const hasPayout = availableFen > 0 && claimsBalance;

  function handleSendCode(): void {
    if (hasPayout && !payoutAccountSchema.safeParse(payoutAccount).success) setShowErrors(true);
    else if (isCodeSent) setStep('code');
    else requestCode.run({});
  }

  const sendCodeButton = (
    <Button
      label={isCodeSent ? common('next') : t('sendCode')}
      isBusy={requestCode.isRunning}
      onPress={handleSendCode}
    />
  );

  if (step === 'code') {
    return (
      <DeletionCodeStep
        balanceChoice={hasPayout ? { payoutAccount } : { maxForfeitedFen: availableFen }}
        onBack={() => setStep(availableFen > 0 ? 'balance' : 'consequences')}
      />
    );
  }
  if (step === 'balance') {
    return (
      <Screen title={common('deleteAccount')} onBack={() => setStep('consequences')} footer={sendCodeButton}>
        <Scroll gap="lg">
          <Section title={t('balance', { amount })}>
            <RowGroup>
              <SwitchRow title={t('claimBalance')} value={claimsBalance} onChange={setClaimsBalance} />
            </RowGroup>
          </Section>
          {claimsBalance ? (
            <PayoutAccountFields value={payoutAccount} onChange={setPayoutAccount} showErrors={showErrors} />
          ) : (
            <Notice text={t('forfeitWarning', { amount })} />
          )}
        </Scroll>
      </Screen>
    );
  }
  return (
    <Screen
      title={common('deleteAccount')}
      footer={
        query.data &&
        (availableFen > 0 ? (
          <Button label={common('next')} onPress={() => setStep('balance')} />
        ) : (
          sendCodeButton
        ))
      }
    >
      <LoadedScroll query={query}>{(preview) => <DeletionConsequences preview={preview} />}</LoadedScroll>
    </Screen>
  );
}
