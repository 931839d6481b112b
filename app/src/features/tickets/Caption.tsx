import type { ReactNode } from 'react';
import { Text } from '../../ui';

/** A centred note beside a button, such as the reason that it is disabled. Renders nothing without `text`. */
export function Caption({ text }: { text: string | undefined }): ReactNode {
  return text ? (
    <Text variant="detail" tone="muted" isCentred>
      {text}
    </Text>
  ) : null;
}
