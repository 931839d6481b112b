import { notificationCategoryLabels } from '@expat/contract/labels/notifications';
import { notifications, type NotificationSettings } from '@expat/contract/notifications';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useAction, useApiQuery, useServiceConfig, useServices } from '../../data';
import { optionsOf, useLocale } from '../../i18n';
import { EmptyState, LoadedScroll, RowGroup, Screen, Section, SwitchRow, Text, toggled } from '../../ui';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useStrings } from './strings';

function SettingsForm({ settings }: { settings: NotificationSettings }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { cache } = useServices();
  const update = useAction(notifications.updateSettings, {
    optimistic(input) {
      cache.set(notifications.getSettings, {}, input);
      return () => cache.set(notifications.getSettings, {}, settings);
    },
  });

  return (
    <>
      <PushPermissionNotice />
      <Section title={t('lockScreen')}>
        <RowGroup>
          <SwitchRow
            title={t('previews')}
            detail={t('previewsDetail')}
            value={settings.showsPreviews}
            onChange={(showsPreviews) => update.run({ ...settings, showsPreviews })}
          />
        </RowGroup>
      </Section>
      <Section title={t('categories')}>
        <RowGroup>
          {optionsOf(notificationCategoryLabels, locale).map(({ value, label }) => (
            <SwitchRow
              key={value}
              title={label}
              value={!settings.mutedCategories.includes(value)}
              onChange={() =>
                update.run({ ...settings, mutedCategories: toggled(settings.mutedCategories, value) })
              }
            />
          ))}
        </RowGroup>
        <Text variant="detail" tone="muted">
          {t('categoriesDetail')}
        </Text>
      </Section>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const t = useStrings();
  const query = useApiQuery(notifications.getSettings, {});
  return (
    <Screen title={t('settings')}>
      {useServiceConfig()?.push === false ? (
        <EmptyState icon={BellOff} title={t('pushUnavailable')} detail={t('pushUnavailableDetail')} />
      ) : (
        <LoadedScroll query={query}>{(settings) => <SettingsForm settings={settings} />}</LoadedScroll>
      )}
    </Screen>
  );
}
