import { members } from '@expat/contract/members';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useApiQuery } from '../../data';
import type { ScreenProps } from '../../navigation';
import { Column, ExpertMark, Icon, IconButton, Row, Screen, Scroll, space, Text, Touchable } from '../../ui';
import { HeaderLanguageSwitch } from '../accounts';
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
    <Screen title={t('me')} actions={<HeaderLanguageSwitch />}>
      <Scroll gap="lg" onRefresh={() => Promise.all([reloadProfile(), reloadPage()])}>
        <Row>
          <Touchable
            label={null}
            onPress={() => navigation.navigate('Member', { memberId })}
            style={styles.identity}
          >
            <OwnAvatar size={72} />
            <Column isFlexible gap="xs">
              <Row wraps>
                <Text variant="section" numberOfLines={2}>
                  {profile?.displayName}
                </Text>
                {isExpert && <ExpertMark />}
              </Row>
              <Row gap="none">
                <Text variant="detail" tone="muted">
                  {t('viewProfile')}
                </Text>
                <Icon shape={ChevronRight} size={15} tone="muted" />
              </Row>
            </Column>
          </Touchable>
          <IconButton
            icon={Pencil}
            label={t('editProfile')}
            ground="inset"
            onPress={() => navigation.navigate('ProfileEdit')}
          />
        </Row>
        <MemberCounts memberId={memberId} page={page} />
        {profile && <OwnStatusField profile={profile} />}
        <MeMenu />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
