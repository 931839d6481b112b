import { createContext, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useProvided } from '../../data/use-provided';
import { useCommonStrings } from '../../i18n/common';
import type { IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { ListRow } from '../controls/ListRow';
import { useHardwareBack } from '../layout/use-hardware-back';
import { Panel } from './Panel';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export interface MenuItem {
  label: string;
  icon: IconShape;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title: string;
  /** Entries that are false are left out. */
  items: (MenuItem | false)[];
}

interface Dialogs {
  confirm: (question: Question) => void;
  showMenu: (menu: Menu) => void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useProvided(DialogContext);
}

function Dialog({ dialog, onClose }: { dialog: Question | Menu; onClose: () => void }): ReactNode {
  const t = useCommonStrings();
  const closeThen = (act: () => void) => () => {
    onClose();
    act();
  };

  useHardwareBack(onClose);

  if ('items' in dialog) {
    return (
      <Panel title={dialog.title} onClose={onClose}>
        <View>
          {dialog.items
            .filter((item) => item !== false)
            .map(({ label, icon, isDestructive, onPress }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                tone={isDestructive ? 'brand' : 'ink'}
                trailing={null}
                onPress={closeThen(onPress)}
              />
            ))}
        </View>
      </Panel>
    );
  }
  const answers = (
    <>
      <Button label={dialog.confirmLabel} onPress={closeThen(dialog.onConfirm)} />
      <Button label={dialog.cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Panel title={dialog.title} onClose={onClose} footer={answers}>
      {dialog.message ? <Text tone="muted">{dialog.message}</Text> : null}
    </Panel>
  );
}

/** Draws menus and questions in the view tree. iOS could not open a picker while a native modal was closing. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<Question | Menu | null>(null);
  const dialogs = useMemo(() => {
    function show(next: Question | Menu): void {
      Keyboard.dismiss();
      setDialog(next);
    }
    return { confirm: show, showMenu: show };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {/* If this view were flattened, toggling aria-hidden would detach and reattach every native child. */}
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.fill}>
        {children}
      </View>
      {dialog && (
        <View role="dialog" aria-modal aria-label={dialog.title} style={StyleSheet.absoluteFill}>
          <Dialog dialog={dialog} onClose={() => setDialog(null)} />
        </View>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
