import type { OwedRefund } from '@expat/contract/payments';
import type { ReactNode } from 'react';
import { useCommonStrings, useFormat } from '../../i18n';
import { Card, Column, ErrorLine, Pill, Row, Text } from '../../ui';
import { useStrings } from './strings';

const explainedErrorCodes = ['NOT_ENOUGH', 'USER_ACCOUNT_ABNORMAL', 'ABNORMAL', 'CLOSED'] as const;

export function OwedRefundCard({ refund, actions }: { refund: OwedRefund; actions: ReactNode }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const hasFailed = refund.state === 'failed';
  const errorCode = explainedErrorCodes.find((code) => code === refund.errorCode);

  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text variant="section">{format.money(refund.amountFen)}</Text>
        <Pill label={t(`refund_${refund.state}`)} tone={hasFailed ? 'brand' : 'gold'} />
      </Row>
      <Column gap="xs">
        <Text variant="label">{refund.payer?.displayName ?? common('formerMember')}</Text>
        <Text tone="muted">{refund.description}</Text>
        <Text variant="detail" tone="muted">
          {t('owedSince', { time: format.dateTime(refund.createdAt) })}
        </Text>
        <Text variant="detail" tone="muted" selectable>
          {t('transactionId', { id: refund.transactionId })}
        </Text>
      </Column>
      {hasFailed && (
        <>
          <ErrorLine text={errorCode ? t(errorCode) : t('otherError', { code: refund.errorCode ?? '' })} />
          <Row justify="flex-end" wraps>
            {actions}
          </Row>
        </>
      )}
    </Card>
  );
}
