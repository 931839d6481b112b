import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings } from '../../i18n/common';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useIosAnnouncement } from '../feedback/use-ios-announcement';
import { Column, Row } from '../layout/stacks';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

export function ErrorLine({ text }: { text: string }): ReactNode {
  useIosAnnouncement(text);
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon shape={CircleAlert} size={15} tone="brand" />
      <Text variant="detail" tone="brand">
        {text}
      </Text>
    </Row>
  );
}

/** Gives any control its label, hint and error. `note` stands at the end of the label's line. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  note,
  children,
}: FieldProps & { note?: ReactNode; children: ReactNode }): ReactNode {
  const t = useCommonStrings();
  return (
    <Column gap="sm">
      <Row justify="space-between" wraps>
        <Row wraps style={styles.label}>
          <Text variant="label">{label}</Text>
          {isOptional && (
            <Text variant="detail" tone="muted">
              {t('optional')}
            </Text>
          )}
        </Row>
        {note}
      </Row>
      {children}
      {error ? <ErrorLine text={error} /> : null}
      {hint && !error ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { rowGap: 0 } });
