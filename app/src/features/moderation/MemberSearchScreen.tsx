import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { moderation } from '@expat/contract/moderation';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import { Column, EmptyState, PagedList, Screen, SearchField, Segmented, useDebouncedValue } from '../../ui';
import { MemberRecordRow } from './MemberRecordRow';
import { useStrings } from './strings';

type MemberFilter = ParsedInputOf<typeof moderation.searchMembers>['filter'];

export function MemberSearchScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const members = usePagedQuery(
    moderation.searchMembers,
    { query: useDebouncedValue(query), filter },
    { keepPrevious: true },
  );

  return (
    <Screen title={t('members')}>
      <Column hasGutters gap="sm">
        <SearchField label={t('searchMembers')} value={query} onChange={setQuery} />
        <Segmented
          label={t('members')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: common('all') },
            { value: 'experts', label: t('experts') },
            { value: 'suspended', label: t('suspended') },
          ]}
        />
      </Column>
      <PagedList
        query={members}
        keyOf={(member) => member.id}
        estimatedHeight={60}
        empty={<EmptyState icon={UserSearch} title={t('noMembers')} detail={query && t('noMembersDetail')} />}
        renderItem={(member) => <MemberRecordRow member={member} />}
      />
    </Screen>
  );
}
