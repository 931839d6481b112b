import type { ReactNode } from 'react';
import { Button, Card, Column, Row, Text } from '../../ui';
import { useStrings } from './strings';

interface SelectionFieldProps {
  label: string;
  onChange: () => void;
  children: ReactNode;
}

/** Shows the result of an earlier step, with a button that returns to it. */
export function SelectionField({ label, onChange, children }: SelectionFieldProps): ReactNode {
  const t = useStrings();
  return (
    <Column role="group" aria-label={label}>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Button label={t('change')} variant="plain" onPress={onChange} />
      </Row>
      <Card>{children}</Card>
    </Column>
  );
}
