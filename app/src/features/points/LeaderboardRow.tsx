import type { Leaderboard } from '@expat/contract/points';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { maxFontScales, radius, space, Text, themedStyles } from '../../ui';
import { MemberRow } from '../profiles';
import { useStrings } from './strings';

const podiumSize = 3;

export function RankBadge({ rank }: { rank: number | null }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const isOnPodium = rank !== null && rank <= podiumSize;
  const tone = isOnPodium ? 'gold' : 'muted';
  return (
    <View
      accessible
      role="img"
      aria-label={rank === null ? t('unranked') : t('rank', { rank })}
      style={[styles.badge, isOnPodium && styles.podium, rank === 1 && styles.first]}
    >
      <Text
        variant="label"
        tone={rank === 1 ? 'onAccent' : tone}
        maxFontSizeMultiplier={maxFontScales.chrome}
      >
        {rank ?? '–'}
      </Text>
    </View>
  );
}

export function LeaderboardRow({ entry, detail }: { entry: Leaderboard['own']; detail?: string }): ReactNode {
  const t = useStrings();
  return (
    <MemberRow
      member={entry.member}
      detail={detail}
      leading={<RankBadge rank={entry.rank} />}
      trailing={
        <Text variant="title" role="img" aria-label={t('pointCount', { count: entry.points })}>
          {entry.points}
        </Text>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  podium: { backgroundColor: palette.goldTint },
  first: { backgroundColor: palette.gold },
}));
