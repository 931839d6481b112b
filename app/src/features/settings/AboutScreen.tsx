import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useServiceConfig } from '../../data';
import { useDevice } from '../../ports/device';
import { Column, Icon, ListRow, RowGroup, Screen, Scroll, Text, useOpenUrl } from '../../ui';
import { DataCredits } from '../venues';
import { useStrings } from './strings';

// The filing rules require the number to link to the ministry's register.
const filingRegisterUrl = 'https://beian.miit.gov.cn/';

/** The operator's contact is free text, such as a WeChat ID, so not every value has a URL. */
function getContactUrl(contact: string): string | undefined {
  if (/^https?:\/\/\S+$/.test(contact)) return contact;
  if (/^\S+@\S+\.\S+$/.test(contact)) return `mailto:${contact}`;
  return /^\+?[\d\s-]{7,}$/.test(contact) ? `tel:${contact.replace(/\s/g, '')}` : undefined;
}

function LegalLinks(): ReactNode {
  const t = useStrings();
  const openUrl = useOpenUrl();
  const { termsUrl, privacyUrl, supportContact, filingNumber } = useServiceConfig()?.legal ?? {};
  if (!termsUrl && !privacyUrl && !supportContact && !filingNumber) return null;

  function renderRow(title: string, url: string | undefined, detail?: string): ReactNode {
    return (
      <ListRow
        title={title}
        detail={detail}
        trailing={url ? <Icon shape={ExternalLink} size={18} tone="muted" /> : null}
        onPress={url ? () => openUrl(url) : undefined}
      />
    );
  }

  return (
    <RowGroup>
      {termsUrl ? renderRow(t('terms'), termsUrl) : null}
      {privacyUrl ? renderRow(t('privacy'), privacyUrl) : null}
      {supportContact ? renderRow(t('support'), getContactUrl(supportContact), supportContact) : null}
      {filingNumber ? renderRow(t('filingNumber'), filingRegisterUrl, filingNumber) : null}
    </RowGroup>
  );
}

export function AboutScreen(): ReactNode {
  const t = useStrings();
  const { appVersion } = useDevice();
  return (
    <Screen title={t('about')}>
      <Scroll>
        <Column>
          <Text variant="display">Expat Social</Text>
          <Text tone="muted">{t('version', { version: appVersion })}</Text>
        </Column>
        <LegalLinks />
        <DataCredits />
      </Scroll>
    </Screen>
  );
}
