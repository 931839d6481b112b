import { moderation } from '@expat/contract/moderation';
import type { MemberSummary } from '@expat/contract/profiles';
import { tickets } from '@expat/contract/tickets';
import Gift from 'lucide-react-native/icons/gift';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { newId, toFailure, useAction, usePagedQuery } from '../../../data';
import { useErrorText } from '../../../i18n';
import {
  Column,
  EmptyState,
  PagedList,
  SearchField,
  Sheet,
  toast,
  useDebouncedValue,
  useDialogs,
} from '../../../ui';
import { MemberRow } from '../../profiles';
import { useStrings } from './strings';

interface GrantTicketSheetProps {
  eventId: string;
  onGranted: (member: MemberSummary) => void;
  onClose: () => void;
}

function RecipientList({
  eventId,
  search,
  onGranted,
  onClose,
}: GrantTicketSheetProps & { search: string }): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const { confirm } = useDialogs();
  const query = usePagedQuery(
    moderation.searchMembers,
    { query: useDebouncedValue(search) },
    { keepPrevious: true },
  );
  const grantTicket = useAction(tickets.grantTicket, {
    refreshes: [tickets.listGuests],
    onSuccess(_output, { memberId }) {
      const member = query.data?.find(({ id }) => id === memberId);
      if (member) onGranted(member);
      onClose();
    },
    onError: (error) =>
      toast.error(toFailure(error).code === 'event_full' ? t('grantNeedsSeat') : errorText(error)),
  });

  function confirmGrant(member: MemberSummary): void {
    confirm({
      title: t('grantQuestion', { name: member.displayName }),
      confirmLabel: t('grant'),
      onConfirm: () => grantTicket.run({ eventId, id: newId(), memberId: member.id }),
    });
  }

  return (
    <PagedList
      query={query}
      keyOf={(member) => member.id}
      renderItem={(member) => <MemberRow member={member} onPress={() => confirmGrant(member)} />}
      estimatedHeight={56}
      empty={<EmptyState icon={SearchX} title={t('noMembers')} />}
    />
  );
}

export function GrantTicketSheet(props: GrantTicketSheetProps): ReactNode {
  const t = useStrings();
  const [search, setSearch] = useState('');
  return (
    <Sheet title={t('grantTicket')} isTall onClose={props.onClose}>
      <Column hasGutters>
        <SearchField label={t('searchMembers')} value={search} onChange={setSearch} autoFocus />
      </Column>
      {search.trim() ? (
        <RecipientList {...props} search={search} />
      ) : (
        <EmptyState icon={Gift} title={t('grantExplanation')} detail={t('grantDetail')} />
      )}
    </Sheet>
  );
}
