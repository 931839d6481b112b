import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useAccount } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Field, ListRow, RowGroup, Screen, Scroll } from '../../ui';
import { LanguageSwitch, useSignOut } from '../accounts';
import { ExportDataRow } from '../privacy';
import { useStrings } from './strings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { address } = useAccount();
  const { confirmSignOut, confirmSignOutEverywhere } = useSignOut();

  return (
    <Screen title={t('title')}>
      <Scroll>
        <Field label={t('language')}>
          <LanguageSwitch />
        </Field>
        <RowGroup>
          <ListRow
            icon={Bell}
            title={t('notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon={Ban}
            title={t('blockedMembers')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow icon={Info} title={t('about')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
        <Field label={t('account')} hint={t('signedInAs', { address })}>
          <RowGroup>
            <ExportDataRow title={t('exportData')} />
            <ListRow icon={LogOut} title={t('signOut')} trailing={null} onPress={confirmSignOut} />
            <ListRow
              icon={MonitorSmartphone}
              title={t('signOutEverywhere')}
              trailing={null}
              onPress={confirmSignOutEverywhere}
            />
            <ListRow
              icon={UserX}
              tone="brand"
              title={common('deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Field>
      </Scroll>
    </Screen>
  );
}
