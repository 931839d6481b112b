import { follows } from '@expat/contract/follows';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data';
import { EmptyState, Screen, Text } from '../../ui';
import { FollowList } from './FollowList';
import { useStrings } from './strings';

export function ExpertsScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('experts')}>
      <FollowList
        query={useApiQuery(follows.listExperts, {})}
        header={
          <Text variant="detail" tone="muted">
            {t('expertsDetail')}
          </Text>
        }
        empty={<EmptyState icon={BadgeCheck} title={t('noExperts')} />}
      />
    </Screen>
  );
}
