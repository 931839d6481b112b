import { editorActionLabels } from '@expat/contract/labels/editor-actions';
import { type LogEntry, moderation } from '@expat/contract/moderation';
import { useLinkTo } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data';
import { useCommonStrings, useFormat, useLocale } from '../../i18n';
import { Avatar, EmptyState, ListRow, PagedList, Screen } from '../../ui';
import { useStrings } from './strings';

function LogRow({ entry: { editor, action, target, createdAt } }: { entry: LogEntry }): ReactNode {
  const common = useCommonStrings();
  const locale = useLocale();
  const format = useFormat();
  const linkTo = useLinkTo();
  return (
    <ListRow
      leading={<Avatar member={editor} />}
      title={[editorActionLabels[action][locale], target?.name?.[locale]].filter(Boolean).join(' · ')}
      detail={`${editor?.displayName ?? common('formerMember')} · ${format.dateTime(createdAt)}`}
      onPress={target?.linkPath ? () => linkTo(`/${target.linkPath}`) : undefined}
    />
  );
}

export function ActionLogScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('actionLog')}>
      <PagedList
        query={usePagedQuery(moderation.listLogEntries, {})}
        keyOf={(entry) => entry.id}
        estimatedHeight={64}
        gap="xs"
        empty={<EmptyState icon={ScrollText} title={t('emptyLog')} />}
        renderItem={(entry) => <LogRow entry={entry} />}
      />
    </Screen>
  );
}
