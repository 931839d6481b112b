import type { ReactNode } from 'react';
import { useServiceConfig } from '../../data';
import { useDevice } from '../../ports/device';
import { Button, Column, Row, Text } from '../../ui';
import { useStrings } from './strings';

/** What signing up means, with the operator's notices. */
export function Consent(): ReactNode {
  const t = useStrings();
  const { otherApps } = useDevice();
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
              <Button key={label} variant="plain" label={label} onPress={() => void otherApps.open(url)} />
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
