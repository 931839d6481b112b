import type { Withdrawal } from '@expat/contract/wallet';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Card, Column, Notice, Pill, Row, Text } from '../../ui';
import { useStrings } from './strings';

const stateTones = { requested: 'gold', paid: 'jade', rejected: 'brand' } as const;

interface WithdrawalCardProps {
  withdrawal: Withdrawal;
  header?: ReactNode;
  footer?: ReactNode;
}

export function WithdrawalCard({ withdrawal, header, footer }: WithdrawalCardProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { account, reference, rejectionReason, decidedAt } = withdrawal;

  return (
    <Card>
      {header}
      <Row justify="space-between" wraps>
        <Text variant="section">{format.money(withdrawal.amountFen)}</Text>
        <Pill label={t(withdrawal.state)} tone={stateTones[withdrawal.state]} />
      </Row>
      {account && (
        <Column>
          <Text>{`${t(account.method)} · ${account.accountName}`}</Text>
          <Text selectable>{account.accountNumber}</Text>
        </Column>
      )}
      <Column gap="xs">
        <Text variant="detail" tone="muted">
          {t('requestedAt', { time: format.dateTime(withdrawal.createdAt) })}
        </Text>
        {reference && decidedAt ? (
          <Text variant="detail" tone="muted" selectable>
            {t('paidWithReference', { time: format.date(decidedAt), reference })}
          </Text>
        ) : null}
      </Column>
      {rejectionReason ? (
        <Notice tone="muted" text={t('rejectedWithReason', { reason: rejectionReason })} />
      ) : null}
      {footer}
    </Card>
  );
}
