import type { DeletionPreview } from '@expat/contract/privacy';
import type { ReactNode } from 'react';
import { useAccount } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import { ListRow, Notice, RowGroup, Section, Text } from '../../ui';
import { ExportDataRow } from './ExportDataRow';
import { useStrings } from './strings';

export function DeletionConsequences({ preview }: { preview: DeletionPreview }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { address } = useAccount();
  const { refundableFen, nonRefundableFen, reservedFen } = preview;

  function renderCountRow(title: string, count: number, detail?: string): ReactNode {
    return (
      count > 0 && (
        <ListRow title={title} detail={detail} trailing={<Text tone="muted">{format.count(count)}</Text>} />
      )
    );
  }

  return (
    <>
      <Text>{t('irreversible', { address })}</Text>
      {nonRefundableFen > 0 && (
        <Notice text={t('nonRefundable', { amount: format.money(nonRefundableFen) })} />
      )}
      <RowGroup>
        <ExportDataRow title={t('exportFirst')} />
      </RowGroup>
      <Section title={t('removed')}>
        <RowGroup>
          <ListRow title={t('profile')} detail={t('profileDetail')} />
          {renderCountRow(t('chats'), preview.matchCount)}
          {renderCountRow(common('posts'), preview.postCount)}
          {renderCountRow(t('comments'), preview.commentCount)}
          {renderCountRow(common('stories'), preview.storyCount)}
          {renderCountRow(
            t('tickets'),
            preview.upcomingTicketCount,
            refundableFen > 0 ? t('refundable', { amount: format.money(refundableFen) }) : undefined,
          )}
        </RowGroup>
      </Section>
      <Section title={t('kept')}>
        <RowGroup>
          {renderCountRow(common('reviews'), preview.reviewCount, t('reviewsDetail'))}
          {reservedFen > 0 && (
            <ListRow
              title={t('pendingWithdrawal', { amount: format.money(reservedFen) })}
              detail={t('pendingWithdrawalDetail')}
            />
          )}
          <ListRow title={t('records')} detail={t('recordsDetail')} />
          <ListRow title={t('reports')} detail={t('reportsDetail')} />
        </RowGroup>
      </Section>
    </>
  );
}
