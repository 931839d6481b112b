import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { draftsAtom, isRefused } from '../../data';
import { useNavigation } from '../../navigation';
import { Notice } from '../../ui';
import { useStrings } from './strings';

/** Counts the submitted drafts of `kind` that are waiting or were rejected. `slot` restricts it to one slot. */
export function WaitingNotice({ kind, slot }: { kind: string | string[]; slot?: string }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const kindNames = [kind].flat();
  const drafts = useAtomValue(draftsAtom).filter(
    (draft) => kindNames.includes(draft.kind) && (!slot || draft.slot === slot),
  );
  const waitingCount = drafts.filter(({ state }) => state === 'waiting').length;
  const refusedCount = drafts.filter(isRefused).length;
  const action = { label: t('view'), onPress: () => navigation.navigate('Drafts') };

  if (refusedCount > 0)
    return <Notice tone="brand" text={t('refusedCount', { count: refusedCount })} action={action} />;
  return (
    waitingCount > 0 && (
      <Notice icon={Clock} text={t('waitingCount', { count: waitingCount })} action={action} />
    )
  );
}
