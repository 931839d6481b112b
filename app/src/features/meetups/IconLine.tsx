import type { ReactNode } from 'react';
import { Icon, type IconShape, Row, Text, type Tone } from '../../ui';

interface IconLineProps {
  icon: IconShape;
  text: string;
  tone?: Tone;
}

export function IconLine({ icon, text, tone = 'muted' }: IconLineProps): ReactNode {
  return (
    <Row>
      <Icon shape={icon} size={16} tone={tone} />
      <Text variant="detail" tone={tone} isStrong={tone !== 'muted'}>
        {text}
      </Text>
    </Row>
  );
}
