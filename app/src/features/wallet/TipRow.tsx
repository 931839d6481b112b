import type { TipEntry } from '@expat/contract/wallet';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Column, ListRow, Text } from '../../ui';
import { useStrings } from './strings';

export function TipRow({ tip }: { tip: TipEntry }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const navigation = useNavigation();
  const { story, member } = tip;
  const isReceived = tip.kind === 'received';

  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member?.displayName ?? t('unnamedMember')}
      detail={story?.title ?? t('storyUnavailable')}
      onPress={story ? () => navigation.push('Story', { storyId: story.id }) : undefined}
      trailing={
        <Column align="flex-end">
          <Text variant="title" tone={isReceived ? 'jade' : 'ink'}>
            {isReceived ? `+${format.money(tip.amountFen)}` : format.money(-tip.amountFen)}
          </Text>
          <Text variant="detail" tone={tip.state === 'paid' ? 'muted' : 'gold'}>
            {tip.state === 'paid' ? format.ago(tip.paidAt) : t(tip.state)}
          </Text>
        </Column>
      }
    />
  );
}
