import type { MemberPage } from '@expat/contract/members';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings, useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Card, space, Text, Touchable, useFontScale } from '../../ui';
import { useStrings } from './strings';

const minCountWidth = 70;

function CountButton({
  count,
  label,
  onPress,
}: {
  count?: number;
  label: string;
  onPress: () => void;
}): ReactNode {
  const format = useFormat();
  const minWidth = minCountWidth * useFontScale();
  return (
    <Touchable label={null} role="link" onPress={onPress} style={[styles.count, { minWidth }]}>
      <Text variant="title">{count === undefined ? '–' : format.count(count)}</Text>
      <Text variant="detail" tone="muted" isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

/** `page` is undefined while it loads. */
export function MemberCounts({
  memberId,
  page,
}: {
  memberId: string;
  page: MemberPage | undefined;
}): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  return (
    <Card isBare style={styles.counts}>
      <CountButton
        count={page?.followerCount}
        label={t('followers')}
        onPress={() => navigation.navigate('Follows', { memberId, side: 'followers' })}
      />
      <CountButton
        count={page?.followingCount}
        label={common('following')}
        onPress={() => navigation.navigate('Follows', { memberId, side: 'following' })}
      />
      <CountButton
        count={page?.points}
        label={t('points')}
        onPress={() => navigation.navigate('Leaderboard')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flex: 1, alignItems: 'center', paddingVertical: space.md },
});
