import { safety } from '@expat/contract/safety';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data';
import { useFormat } from '../../i18n';
import { Avatar, Button, EmptyState, ListRow, PagedList, Screen } from '../../ui';
import { useStrings } from './strings';
import { useUnblockMember } from './use-block-member';

export function BlockedMembersScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const blocks = usePagedQuery(safety.listBlocks, {});
  const unblockMember = useUnblockMember();

  return (
    <Screen title={t('blockedMembers')}>
      <PagedList
        query={blocks}
        keyOf={({ member }) => member.id}
        estimatedHeight={64}
        gap="xs"
        empty={<EmptyState icon={ShieldCheck} title={t('noBlocks')} detail={t('noBlocksDetail')} />}
        renderItem={({ member, blockedAt }) => (
          <ListRow
            title={member.displayName}
            detail={t('blockedOn', { date: format.date(blockedAt) })}
            leading={<Avatar member={member} size={44} />}
            trailing={
              <Button
                isCompact
                variant="secondary"
                label={t('unblock')}
                onPress={() => unblockMember(member)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
