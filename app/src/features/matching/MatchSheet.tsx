import type { MemberSummary } from '@expat/contract/profiles';
import { useAtom } from 'jotai';
import { type ReactNode, useState } from 'react';
import { useSocketEvent } from '../../data';
import { useNavigation } from '../../navigation';
import {
  Avatar,
  Button,
  Column,
  Picture,
  Pill,
  radius,
  Row,
  Sheet,
  space,
  Text,
  themedStyles,
} from '../../ui';
import { usePushPermission } from '../notifications';
import { statusAppearance, useOwnProfile } from '../profiles';
import { newMatchesAtom } from './new-matches';
import { useStrings } from './strings';

function Portrait({
  member,
  side,
}: {
  member: Pick<MemberSummary, 'displayName' | 'photo'>;
  side: 'left' | 'right';
}): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={[styles.portrait, styles[side]]}>
      {member.photo ? (
        <Picture photo={member.photo} size="card" style={styles.photo} />
      ) : (
        <Avatar member={member} size={96} />
      )}
    </Column>
  );
}

/** Opens over any screen for each new match, on both members' phones. */
export function MatchSheet(): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const { requestPermission } = usePushPermission();
  const { data: ownProfile } = useOwnProfile();
  const [matches, setMatches] = useAtom(newMatchesAtom);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const dismissMatch = (matchId: string): void => setDismissedIds((ids) => [...ids, matchId]);

  useSocketEvent('matchCreated', (match) => setMatches((current) => [...current, match]));
  useSocketEvent('matchEnded', ({ matchId }) => dismissMatch(matchId));

  function openChat(matchId: string): void {
    dismissMatch(matchId);
    navigation.navigate('Chat', { matchId });
    requestPermission();
  }

  const match = matches.find(({ id }) => !dismissedIds.includes(id));
  if (!match) return null;

  const appearance = statusAppearance[match.kind];
  const footer = (
    <>
      <Button label={t('sayHello')} tone={appearance.tone} onPress={() => openChat(match.id)} />
      <Button label={t('later')} variant="secondary" onPress={() => dismissMatch(match.id)} />
    </>
  );
  return (
    <Sheet title={t('matchTitle')} onClose={() => dismissMatch(match.id)} footer={footer}>
      <Row gap="none" justify="center" style={styles.portraits}>
        {ownProfile && (
          <Portrait member={{ ...ownProfile, photo: ownProfile.photos[0] ?? null }} side="left" />
        )}
        <Portrait member={match.member} side="right" />
      </Row>
      <Column gap="sm" align="center">
        <Pill label={t(match.kind)} {...appearance} />
        <Text isCentred>{t('matchDetail', { name: match.member.displayName })}</Text>
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  portraits: { paddingVertical: space.lg },
  portrait: {
    width: 144,
    height: 180,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 4,
    borderColor: palette.surface,
    backgroundColor: palette.goldTint,
  },
  photo: { width: '100%', height: '100%' },
  left: { transform: [{ rotate: '-7deg' }] },
  right: { marginLeft: -space.xl, transform: [{ rotate: '7deg' }] },
}));
