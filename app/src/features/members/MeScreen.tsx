import { members } from '@expat/contract/members';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useAccount, useApiQuery } from '../../data';
import type { ScreenProps } from '../../navigation';
import { Button, Column, ExpertMark, Icon, Row, Screen, Scroll, Text, Touchable } from '../../ui';
import { LanguageSwitch } from '../accounts';
import { OwnAvatar, OwnStatusField, useOwnProfile } from '../profiles';
import { MemberCounts } from './MemberCounts';
import { MeMenu } from './MeMenu';
import { useStrings } from './strings';

/** The menu needs no server data, so it works when the profile cannot be loaded. */
export function MeScreen({ navigation }: ScreenProps<'Me'>): ReactNode {
  const t = useStrings();
  const { id: memberId, isExpert } = useAccount();
  const { data: profile, reload: reloadProfile } = useOwnProfile();
  const { data: page, reload: reloadPage } = useApiQuery(members.getMember, { memberId }, { offline: true });

  return (
    <Screen
      title={t('me')}
      actions={
        <Button
          label={t('editProfile')}
          icon={Pencil}
          variant="plain"
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      }
    >
      <Scroll gap="lg" onRefresh={() => Promise.all([reloadProfile(), reloadPage()])}>
        <Touchable label={null} onPress={() => navigation.navigate('Member', { memberId })}>
          <Row gap="lg">
            <OwnAvatar size={72} />
            <Column isFlexible gap="xs">
              <Row wraps>
                <Text variant="section">{profile?.displayName}</Text>
                {isExpert && <ExpertMark />}
              </Row>
              <Text variant="detail" tone="muted">
                {t('viewProfile')}
              </Text>
            </Column>
            <Icon shape={ChevronRight} size={18} tone="muted" />
          </Row>
        </Touchable>
        <MemberCounts memberId={memberId} page={page} />
        {profile && <OwnStatusField profile={profile} />}
        <MeMenu />
        <LanguageSwitch />
      </Scroll>
    </Screen>
  );
}
