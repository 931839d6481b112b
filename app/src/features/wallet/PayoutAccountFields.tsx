import { type PayoutAccount, payoutAccount } from '@expat/contract/wallet';
import type { ReactNode } from 'react';
import { useIssueText } from '../../i18n/validation';
import { ChooseOne, Column, Field, TextField } from '../../ui';
import { useStrings } from './strings';

export const emptyPayoutAccount: PayoutAccount = { method: 'wechat', accountName: '', accountNumber: '' };

interface PayoutAccountFieldsProps {
  value: PayoutAccount;
  onChange: (account: PayoutAccount) => void;
  showErrors: boolean;
}

export function PayoutAccountFields({ value, onChange, showErrors }: PayoutAccountFieldsProps): ReactNode {
  const t = useStrings();
  const { error } = payoutAccount.safeParse(value, { error: useIssueText() });
  const getError = (field: keyof PayoutAccount): string | undefined =>
    showErrors ? error?.issues.find(({ path }) => path[0] === field)?.message : undefined;

  return (
    <Column gap="lg">
      <Field label={t('payoutMethod')}>
        <ChooseOne
          label={t('payoutMethod')}
          options={payoutAccount.shape.method.options.map((method) => ({ value: method, label: t(method) }))}
          value={value.method}
          onChange={(method) => onChange({ ...value, method })}
        />
      </Field>
      <TextField
        label={t(`accountNumber_${value.method}`)}
        error={getError('accountNumber')}
        value={value.accountNumber}
        onChangeText={(accountNumber) => onChange({ ...value, accountNumber })}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label={t('accountName')}
        hint={t('accountNameHint')}
        error={getError('accountName')}
        value={value.accountName}
        onChangeText={(accountName) => onChange({ ...value, accountName })}
        autoComplete="name"
      />
    </Column>
  );
}
