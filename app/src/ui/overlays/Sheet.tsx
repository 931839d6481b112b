import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { ToastHost } from '../feedback/ToastHost';
import { DialogHost } from './DialogHost';
import { Panel, type PanelProps } from './Panel';

/** Open for as long as it is rendered. iOS shows one at a time, unless the second is a child of the first. */
export function Sheet(panel: PanelProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      {/* A modal covers the app's own dialogs and toasts, so it brings its own. */}
      <DialogHost>
        <Panel {...panel} />
      </DialogHost>
      <ToastHost />
    </Modal>
  );
}
