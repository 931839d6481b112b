import type { FollowListItem } from '@expat/contract/follows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Card, Rail, Section, space, Text, Touchable, useFontScale } from '../../ui';
import { FollowButton } from './FollowButton';
import { useStrings } from './strings';
import { useMemberDetails } from './use-member-details';

const cardWidth = 156;

export function SuggestedExperts({ experts }: { experts: FollowListItem[] }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  return (
    <Section
      title={t('experts')}
      action={{ label: common('seeAll'), onPress: () => navigation.navigate('Experts') }}
    >
      <Rail>
        {experts.map((expert) => (
          <ExpertCard key={expert.member.id} expert={expert} />
        ))}
      </Rail>
    </Section>
  );
}

function ExpertCard({ expert }: { expert: FollowListItem }): ReactNode {
  const navigation = useNavigation();
  const width = cardWidth * useFontScale();
  const { member } = expert;
  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        label={null}
        onPress={() => navigation.navigate('Member', { memberId: member.id })}
        style={styles.identity}
      >
        <Avatar member={member} size={56} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {member.displayName}
        </Text>
        <Text variant="detail" tone="muted" isCentred>
          {useMemberDetails(expert).join('\n')}
        </Text>
      </Touchable>
      <FollowButton memberId={member.id} isFollowing={expert.isFollowing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, justifyContent: 'space-between' },
  identity: { alignItems: 'center', gap: space.xs },
  name: { maxWidth: '100%' },
});
