import { reportReasonLabels, reportTargetLabels } from '@expat/contract/labels/reports';
import type { CaseSummary } from '@expat/contract/moderation';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Card, Column, Pill, Row, Text, Touchable } from '../../ui';
import { CaseStatus } from './CaseStatus';
import { useStrings } from './strings';

export function CaseCard({ summary }: { summary: CaseSummary }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, targetType, state, isHidden, author, excerpt, reasons, reporterCount, stateChangedAt } =
    summary;
  const details = [
    reporterCount > 0 && t('reporterCount', { count: reporterCount }),
    format.ago(stateChangedAt),
  ];

  return (
    <Touchable label={null} onPress={() => navigation.navigate('ModerationCase', { caseId: id })}>
      <Card>
        <Column>
          <Row wraps justify="space-between">
            <Text variant="title">{t('caseTitle', { target: reportTargetLabels[targetType][locale] })}</Text>
            <CaseStatus state={state} isHidden={isHidden} isDeleted={excerpt === null} />
          </Row>
          <Text variant="detail" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Column gap="xs">
          {author && (
            <Row>
              <Avatar member={author} size={24} />
              <Text variant="label" numberOfLines={1}>
                {author.displayName}
              </Text>
            </Row>
          )}
          <Text tone={excerpt ? 'ink' : 'muted'} numberOfLines={3}>
            {excerpt?.trim() || t(excerpt === null ? 'contentDeleted' : 'mediaOnly')}
          </Text>
        </Column>
        <Row wraps gap="xs">
          {reasons.map((reason) => (
            <Pill key={reason} tone="brand" label={reportReasonLabels[reason][locale]} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
