import type { ReactNode } from 'react';
import { Panel, type PanelProps } from './Panel';
import { QueuedModal } from './QueuedModal';

/** Open for as long as it is rendered. To open over another sheet, it must be a child of that sheet. */
export function Sheet(panel: PanelProps): ReactNode {
  return (
    <QueuedModal label={panel.title} onClose={panel.onClose}>
      <Panel {...panel} />
    </QueuedModal>
  );
}
