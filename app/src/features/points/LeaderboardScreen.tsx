import { type Leaderboard, leaderboardTimeZone, points } from '@expat/contract/points';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Chip, Column, EmptyState, PagedList, Row, Screen, Text } from '../../ui';
import { LeaderboardRow } from './LeaderboardRow';
import { PointRulesSheet } from './PointRulesSheet';
import { useStrings } from './strings';
import { WinnersCard } from './WinnersCard';

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const query = useApiQuery(points.getLeaderboard, {}, { offline: true });
  const leaderboard = query.data;
  const ownRow = leaderboard && (
    <View role="group" aria-label={t('ownRank')}>
      <LeaderboardRow
        entry={leaderboard.own}
        detail={t(leaderboard.own.rank === null ? 'unranked' : 'ownRank')}
      />
    </View>
  );

  return (
    <Screen title={common('leaderboard')} footer={ownRow}>
      <PagedList
        query={{ ...query, data: leaderboard?.entries }}
        keyOf={({ member }) => member.id}
        renderItem={(entry) => <LeaderboardRow entry={entry} />}
        estimatedHeight={56}
        header={leaderboard && <LeaderboardHeader leaderboard={leaderboard} />}
        empty={
          <EmptyState
            icon={Trophy}
            title={t('empty')}
            action={{ label: common('writePost'), onPress: () => navigation.navigate('PostComposer') }}
          />
        }
      />
    </Screen>
  );
}

function LeaderboardHeader({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [areRulesOpen, setRulesOpen] = useState(false);
  const { startsAt, resetsAt, lastMonthWinners } = leaderboard;
  return (
    <Column gap="xl">
      {lastMonthWinners.length > 0 && <WinnersCard winners={lastMonthWinners} />}
      <Row justify="space-between" wraps>
        <Column style={styles.period}>
          <Text variant="section" role="heading">
            {format.month(startsAt, leaderboardTimeZone)}
          </Text>
          <Text variant="detail" tone="muted">
            {t('resetsAt', { date: format.date(resetsAt, leaderboardTimeZone) })}
          </Text>
        </Column>
        <Chip icon={Sparkles} label={t('howToEarn')} onPress={() => setRulesOpen(true)} />
      </Row>
      {areRulesOpen && <PointRulesSheet onClose={() => setRulesOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ period: { flexShrink: 1 } });
