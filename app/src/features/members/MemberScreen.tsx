import { type MemberPage, members } from '@expat/contract/members';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useApiQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import {
  Button,
  CardSkeleton,
  Column,
  IconButton,
  LoadedScroll,
  radius,
  Row,
  Screen,
  useDialogs,
} from '../../ui';
import { useMenuItems } from '../content-actions';
import { FollowButton } from '../follows';
import { ProfileDetails, ProfilePhotos, ProfileSummary } from '../profiles';
import { useBlockMember } from '../safety';
import { MemberContent } from './MemberContent';
import { MemberCounts } from './MemberCounts';
import { useStrings } from './strings';

function SafetyMenuButton({ profile }: Pick<MemberPage, 'profile'>): ReactNode {
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { buildReportItem } = useMenuItems();
  const { showMenu } = useDialogs();
  const blockMember = useBlockMember(() => navigation.goBack());
  const items = [
    buildReportItem('profile', profile.id),
    { label: common('block'), icon: Ban, isDestructive: true, onPress: () => blockMember(profile) },
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label={common('more')}
      onPress={() => showMenu({ title: profile.displayName, items })}
    />
  );
}

function MemberActions({ page: { profile, isFollowing, matchId } }: { page: MemberPage }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Row>
      <FollowButton memberId={profile.id} isFollowing={isFollowing} style={styles.action} />
      {matchId && (
        <Button
          label={t('message')}
          icon={MessageCircle}
          isCompact
          onPress={() => navigation.navigate('Chat', { matchId }, { pop: true })}
          style={styles.action}
        />
      )}
    </Row>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>): ReactNode {
  const { memberId } = route.params;
  const t = useStrings();
  const isOwnProfile = useAccount().id === memberId;
  const query = useApiQuery(members.getMember, { memberId }, { live: true, offline: isOwnProfile });
  const otherPage = isOwnProfile ? undefined : query.data;

  const actions = isOwnProfile ? (
    <IconButton icon={Pencil} label={t('editProfile')} onPress={() => navigation.navigate('ProfileEdit')} />
  ) : (
    otherPage && <SafetyMenuButton profile={otherPage.profile} />
  );
  return (
    <Screen
      title={query.data?.profile.displayName ?? t('profile')}
      actions={actions}
      footer={otherPage && <MemberActions page={otherPage} />}
    >
      <LoadedScroll key={memberId} query={query} skeleton={<CardSkeleton aspectRatio={4 / 5} />}>
        {(page) => (
          <>
            <Column gap="lg">
              <ProfilePhotos photos={page.profile.photos} isExpandable style={styles.photos} />
              <ProfileSummary profile={page.profile} />
              <MemberCounts memberId={memberId} page={page} />
            </Column>
            <ProfileDetails profile={page.profile} />
            <MemberContent page={page} />
          </>
        )}
      </LoadedScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ photos: { borderRadius: radius.card }, action: { flex: 1 } });
