import type { LeaderboardEntry } from '@expat/contract/points';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '../../navigation';
import { Avatar, Card, Icon, Row, space, Text, Touchable, FontScaleLimit } from '../../ui';
import { RankBadge } from './LeaderboardRow';
import { useStrings } from './strings';

export function WinnersCard({ winners }: { winners: LeaderboardEntry[] }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Card>
      <Row>
        <Icon shape={Trophy} size={18} tone="gold" />
        <Text variant="label" role="heading">
          {t('winners')}
        </Text>
      </Row>
      <FontScaleLimit limit="pinned">
        <Row align="flex-start">
          {winners.map(({ rank, points, member }) => (
            <Touchable
              key={rank}
              label={null}
              onPress={() => navigation.navigate('Member', { memberId: member.id })}
              style={styles.winner}
            >
              <View>
                <Avatar member={member} size={60} />
                <View style={styles.badge}>
                  <RankBadge rank={rank} />
                </View>
              </View>
              <Text variant="label" isCentred numberOfLines={1} style={styles.name}>
                {member.displayName}
              </Text>
              <Text variant="detail" tone="muted" isCentred>
                {t('pointCount', { count: points })}
              </Text>
            </Touchable>
          ))}
        </Row>
      </FontScaleLimit>
    </Card>
  );
}

const styles = StyleSheet.create({
  winner: { flex: 1, alignItems: 'center' },
  badge: { position: 'absolute', right: -space.sm, bottom: -space.xs },
  name: { maxWidth: '100%', marginTop: space.sm },
});
