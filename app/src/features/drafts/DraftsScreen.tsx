import { useAtomValue } from 'jotai';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { draftsAtom } from '../../data';
import { EmptyState, Screen, Scroll } from '../../ui';
import { DraftCard } from './DraftCard';
import { useStrings } from './strings';

export function DraftsScreen(): ReactNode {
  const t = useStrings();
  const drafts = useAtomValue(draftsAtom);
  return (
    <Screen title={t('title')}>
      <Scroll gap="md">
        {drafts.length === 0 && <EmptyState icon={FilePen} title={t('empty')} detail={t('emptyDetail')} />}
        {[...drafts].reverse().map((draft) => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
      </Scroll>
    </Screen>
  );
}
