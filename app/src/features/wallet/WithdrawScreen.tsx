import { accounts } from '@expat/contract/accounts';
import { parseYuan } from '@expat/contract/core/money';
import { type PayoutAccount, payoutAccount, wallet, withdrawalRules } from '@expat/contract/wallet';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { newId, useAction, usePagedQuery } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Button, FormText, Loaded, Screen, Scroll, Text, useConfirmLeave, useSchemaForm } from '../../ui';
import { emptyPayoutAccount, PayoutAccountFields } from './PayoutAccountFields';
import { useStrings } from './strings';
import { WithdrawalCodeSheet, type WithdrawalRequest } from './WithdrawalCodeSheet';

function WithdrawForm({
  availableFen,
  lastAccount,
}: {
  availableFen: number;
  lastAccount: PayoutAccount | null;
}): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const navigation = useNavigation();
  const min = format.money(withdrawalRules.minFen);
  const maxFen = Math.min(availableFen, withdrawalRules.maxFen);
  const amountFen = z
    .int(t('invalidAmount'))
    .min(withdrawalRules.minFen, t('withdrawalTooSmall', { min }))
    .max(maxFen, t('withdrawalTooLarge', { max: format.money(maxFen) }));
  const form = useSchemaForm(
    z.object({ amount: z.string().transform(parseYuan).pipe(amountFen), account: payoutAccount }),
    {
      amount: (maxFen / 100).toFixed(2),
      account: lastAccount ?? emptyPayoutAccount,
    },
  );
  const allowLeave = useConfirmLeave(form.formState.isDirty);
  const [withdrawalId] = useState(newId);
  const [request, setRequest] = useState<WithdrawalRequest>();
  const [sentTo, setSentTo] = useState<string>();
  const requestCode = useAction(accounts.requestConfirmationCode, {
    onSuccess: (output) => setSentTo(output.sentTo),
  });

  const handleContinue = form.handleSubmit(({ amount, account }) => {
    setRequest({ id: withdrawalId, amountFen: amount, account });
    // After a correction, the code that was already sent is still valid.
    if (!sentTo) requestCode.run({});
  });

  function handleRequested(): void {
    setRequest(undefined);
    allowLeave();
    navigation.popTo('Wallet', { view: 'withdrawals' });
  }

  return (
    <Screen
      title={t('withdraw')}
      footer={
        <Button
          label={sentTo ? common('next') : t('sendCode')}
          isBusy={requestCode.isRunning}
          onPress={() => void handleContinue()}
        />
      }
    >
      <Scroll gap="lg">
        <FormText
          control={form.control}
          name="amount"
          label={t('customAmount')}
          hint={t('withdrawalHint', { available: format.money(availableFen), min })}
          inputMode="decimal"
        />
        <Controller
          control={form.control}
          name="account"
          render={({ field, formState }) => (
            <PayoutAccountFields
              value={field.value}
              onChange={field.onChange}
              showErrors={formState.isSubmitted}
            />
          )}
        />
        <Text variant="detail" tone="muted">
          {t('withdrawalNote')}
        </Text>
      </Scroll>
      {request && sentTo ? (
        <WithdrawalCodeSheet
          request={request}
          sentTo={sentTo}
          onRequested={handleRequested}
          onClose={() => setRequest(undefined)}
        />
      ) : null}
    </Screen>
  );
}

export function WithdrawScreen(): ReactNode {
  const t = useStrings();
  const query = usePagedQuery(wallet.getWallet, { view: 'received' }, { live: true });
  const { firstPage } = query;
  if (firstPage)
    return <WithdrawForm availableFen={firstPage.availableFen} lastAccount={firstPage.lastAccount} />;
  return (
    <Screen title={t('withdraw')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
