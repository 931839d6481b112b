import { reportTargetLabels } from '@expat/contract/labels/reports';
import { type CaseDetail, moderation } from '@expat/contract/moderation';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data';
import { useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Button, Card, Column, LoadedScroll, Notice, Row, Screen, Section } from '../../ui';
import { CaseActions } from './CaseActions';
import { CaseStatus } from './CaseStatus';
import { ContentCard } from './ContentCard';
import { MemberRecordRow } from './MemberRecordRow';
import { ReportCard } from './ReportCard';
import { useStrings } from './strings';

function CaseBody({ detail }: { detail: CaseDetail }): ReactNode {
  const t = useStrings();
  const linkTo = useLinkTo();
  const { id, state, isHidden, current, snapshots, author, reports } = detail;

  return (
    <>
      <Column gap="sm">
        <Row justify="space-between">
          <CaseStatus state={state} isHidden={isHidden} isDeleted={!current} />
          {current?.linkPath && !isHidden ? (
            <Button
              variant="plain"
              label={t('viewInContext')}
              onPress={() => linkTo(`/${current.linkPath}`)}
            />
          ) : null}
        </Row>
        {current ? (
          <ContentCard caseId={id} content={current.content} />
        ) : (
          <Notice text={t('contentDeleted')} />
        )}
      </Column>
      {snapshots.length > 0 && (
        <Section title={t('snapshot')}>
          {snapshots.map(({ version, content }) => (
            <ContentCard key={version} caseId={id} content={content} />
          ))}
        </Section>
      )}
      {author && (
        <Section title={t('author')}>
          <Card>
            <MemberRecordRow member={author} />
          </Card>
        </Section>
      )}
      <Section title={t('reports')}>
        {reports.map((report) => (
          <ReportCard key={report.id} detail={detail} report={report} />
        ))}
      </Section>
    </>
  );
}

export function CaseScreen({ route }: ScreenProps<'ModerationCase'>): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const query = useApiQuery(moderation.getCase, { caseId: route.params.caseId });
  const { data } = query;

  return (
    <Screen
      title={data ? t('caseTitle', { target: reportTargetLabels[data.targetType][locale] }) : t('reports')}
      footer={data && <CaseActions detail={data} />}
    >
      <LoadedScroll query={query}>{(detail) => <CaseBody detail={detail} />}</LoadedScroll>
    </Screen>
  );
}
