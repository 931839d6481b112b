import { useIsFocused } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import { createContext, type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { Modal } from 'react-native';
import { ToastHost } from '../feedback/ToastHost';
import { FontScaleLimit } from '../theme/font-scale';
import { DialogHost } from './DialogHost';

/** The ids of the modals that share a presenter, which is the app or a parent modal. The first is shown. */
const QueueContext = createContext(atom<string[]>([]));

/** A modal leaves the queue while its screen is unfocused, so it never covers a screen that a link opens. */
function useIsFirstInQueue(): boolean {
  const id = useId();
  const isFocused = useIsFocused();
  const [queuedIds, setQueuedIds] = useAtom(useContext(QueueContext));

  useEffect(() => {
    if (!isFocused) return;
    setQueuedIds((ids) => [...ids, id]);
    return () => setQueuedIds((ids) => ids.filter((queuedId) => queuedId !== id));
  }, [id, isFocused, setQueuedIds]);

  return queuedIds[0] === id;
}

interface QueuedModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A transparent, edge-to-edge native modal that waits for any open sibling to close. iOS refuses to
 * present a second modal from one view controller, and React Native never retries.
 */
export function QueuedModal({ label, onClose, children }: QueuedModalProps): ReactNode {
  const [childQueueAtom] = useState(() => atom<string[]>([]));
  if (!useIsFirstInQueue()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal that a header or footer opens must not inherit its limit. */}
      <FontScaleLimit limit="content">
        <QueueContext value={childQueueAtom}>
          {/* A native modal covers the app's dialog and toast hosts, so it has its own. */}
          <DialogHost>{children}</DialogHost>
          <ToastHost />
        </QueueContext>
      </FontScaleLimit>
    </Modal>
  );
}
