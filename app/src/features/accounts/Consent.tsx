import type { ReactNode } from 'react';
import { useServiceConfig } from '../../data';
import { Button, Column, Row, Text, useOpenUrl } from '../../ui';
import { useStrings } from './strings';

/** The age requirement, and the operator's terms, privacy notice and contact. */
export function Consent(): ReactNode {
  const t = useStrings();
  const openUrl = useOpenUrl();
  const legal = useServiceConfig()?.legal;
  const notices = [
    { label: t('terms'), url: legal?.termsUrl },
    { label: t('privacy'), url: legal?.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  const operator = [legal?.supportContact, legal?.filingNumber].filter(Boolean).join(' · ');

  return (
    <Column gap="xs">
      <Text variant="detail" tone="muted">
        {t('newHere')}
      </Text>
      {notices.length > 0 && (
        <Row wraps gap="none">
          <Text variant="detail" tone="muted">
            {t('consent')}
          </Text>
          <Row wraps gap="none">
            {notices.map(({ label, url }) => (
              <Button key={label} variant="plain" label={label} onPress={() => openUrl(url)} />
            ))}
          </Row>
        </Row>
      )}
      {operator ? (
        <Text variant="detail" tone="muted" selectable>
          {operator}
        </Text>
      ) : null}
    </Column>
  );
}
