import { reportReasonLabels } from '@expat/contract/labels/reports';
import type { CaseDetail, ChatExcerpt } from '@expat/contract/moderation';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { Card, Column, Pill, radius, Row, space, Text, themedStyles } from '../../ui';
import { MemberRow } from '../profiles';
import { CasePhoto } from './CasePhoto';
import { useStrings } from './strings';

function ExcerptMessage({
  detail,
  message,
}: {
  detail: CaseDetail;
  message: ChatExcerpt[number];
}): ReactNode {
  const styles = useStyles();
  const t = useStrings();
  const format = useFormat();
  const { id, isFromReporter, text, photoId, createdAt } = message;
  const senderName = isFromReporter ? t('reporter') : (detail.author?.displayName ?? t('author'));

  return (
    <Column
      gap="xs"
      style={[
        styles.message,
        isFromReporter ? styles.fromReporter : styles.fromAuthor,
        id === detail.targetId && styles.reported,
      ]}
    >
      <Text variant="detail" tone="muted">
        {senderName} · {format.dateTime(createdAt)}
      </Text>
      {text ? <Text selectable>{text}</Text> : null}
      {photoId ? <CasePhoto caseId={detail.id} photoId={photoId} /> : null}
    </Column>
  );
}

export function ReportCard({
  detail,
  report,
}: {
  detail: CaseDetail;
  report: CaseDetail['reports'][number];
}): ReactNode {
  const locale = useLocale();
  const format = useFormat();
  return (
    <Card>
      <MemberRow member={report.reporter} detail={format.ago(report.createdAt)} avatarSize={32} />
      <Row>
        <Pill
          tone={report.state === 'open' ? 'brand' : 'muted'}
          label={reportReasonLabels[report.reason][locale]}
        />
      </Row>
      {report.note ? <Text selectable>{report.note}</Text> : null}
      {report.chatExcerpt.map((message) => (
        <ExcerptMessage key={message.id} detail={detail} message={message} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  message: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.inset,
  },
  fromReporter: { marginLeft: space.xxl },
  fromAuthor: { marginRight: space.xxl },
  reported: { borderWidth: 1, borderColor: palette.brand, backgroundColor: palette.brandTint },
}));
