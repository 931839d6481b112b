import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { draftsAtom } from '../../data';
import { useNavigation } from '../../navigation';
import { Notice } from '../../ui';
import { useStrings } from './strings';

/** Tells, where they will appear, of submitted items that have not arrived. `slot` narrows it. */
export function WaitingNotice({ kind, slot }: { kind: string; slot?: string }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const drafts = useAtomValue(draftsAtom).filter(
    (draft) => draft.kind === kind && (!slot || draft.slot === slot),
  );
  const waiting = drafts.filter(({ state }) => state === 'waiting').length;
  const refused = drafts.filter(({ state, failure }) => state === 'editing' && failure).length;
  const action = { label: t('view'), onPress: () => navigation.navigate('Drafts') };

  if (refused > 0)
    return <Notice tone="brand" text={t('refusedCount', { count: refused })} action={action} />;
  return waiting > 0 && <Notice icon={Clock} text={t('waitingCount', { count: waiting })} action={action} />;
}
