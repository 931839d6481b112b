import { getEventTopic } from '@expat/contract/events';
import type { MemberSummary } from '@expat/contract/profiles';
import { parseShortCode, tickets } from '@expat/contract/tickets';
import Gift from 'lucide-react-native/icons/gift';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePagedQuery, useServices, useSocketEvent, useTopic } from '../../../data';
import { useLocale } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  ProgressBar,
  Screen,
  SearchField,
  Text,
  toast,
  useDebouncedValue,
} from '../../../ui';
import { CheckInBanner } from './CheckInBanner';
import { EventDateNotice } from './EventDateNotice';
import { GrantTicketSheet } from './GrantTicketSheet';
import { GuestRow } from './GuestRow';
import { useStrings } from './strings';
import { TicketCamera } from './TicketCamera';
import { useCheckIn } from './use-check-in';

/** Refetches the guest list on every ticket change, so that several editors at one door see the same count. */
function useGuestListSync(eventId: string): void {
  const { cache } = useServices();
  useTopic(getEventTopic(eventId), () => cache.refresh(tickets.listGuests));
  useSocketEvent('eventSeatsChanged', (change) => {
    if (change.eventId === eventId) cache.refresh(tickets.listGuests);
  });
}

export function DoorScreen({ route }: ScreenProps<'Door'>): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { eventId } = route.params;
  const [search, setSearch] = useState('');
  const [isGranting, setGranting] = useState(false);
  const { status, checkCode, undoCheckIn } = useCheckIn(eventId);
  const query = usePagedQuery(
    tickets.listGuests,
    { eventId, search: useDebouncedValue(search) },
    { keepPrevious: true },
  );
  useGuestListSync(eventId);

  const { event, checkedInCount = 0, guestCount = 0 } = query.firstPage ?? {};
  const timeZone = event?.timeZone;
  const countText = t('checkedInCount', { checkedIn: checkedInCount, total: guestCount });
  const typedCode = parseShortCode(search);

  function submitCode(code: string): void {
    Keyboard.dismiss();
    setSearch('');
    checkCode(code);
  }

  /** Filters the list to the new guest, who is usually checked in next. */
  function showNewGuest({ displayName }: MemberSummary): void {
    toast.success(t('granted', { name: displayName }));
    setSearch(displayName);
  }

  const grantAction = { label: t('grantTicket'), onPress: () => setGranting(true) };
  // The camera gives way to the search results, which would otherwise be under the keyboard.
  const scanner = event && (
    <>
      <TicketCamera onScan={checkCode} />
      <CheckInBanner status={status} timeZone={timeZone} onUndo={undoCheckIn} />
    </>
  );
  // A six-letter name also parses as a code, so the button is left out while only names match.
  const isNameMatch = query.data?.length && query.data.every(({ shortCode }) => shortCode !== typedCode);
  const checkCodeButton = typedCode && !isNameMatch && (
    <Button label={t('checkCode', { code: typedCode })} onPress={() => submitCode(typedCode)} />
  );

  return (
    <Screen title={event?.title[locale] ?? t('title')} actions={<IconButton icon={Gift} {...grantAction} />}>
      <Column hasGutters gap="sm">
        {event && <EventDateNotice event={event} />}
        <Text variant="title">{event ? countText : null}</Text>
        <ProgressBar label={countText} fraction={checkedInCount / Math.max(guestCount, 1)} tone="jade" />
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      </Column>
      <PagedList
        query={query}
        keyOf={(guest) => guest.ticketId}
        renderItem={(guest) => (
          <GuestRow guest={guest} timeZone={timeZone} onCheckIn={submitCode} onUndo={undoCheckIn} />
        )}
        estimatedHeight={56}
        header={search ? checkCodeButton : scanner}
        empty={
          <EmptyState
            icon={Users}
            title={t(search ? 'noMatches' : 'noGuests')}
            action={search ? { ...grantAction, variant: 'secondary' } : undefined}
          />
        }
      />
      {isGranting && (
        <GrantTicketSheet eventId={eventId} onGranted={showNewGuest} onClose={() => setGranting(false)} />
      )}
    </Screen>
  );
}
