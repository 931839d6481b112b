import { getEventTopic } from '@expat/contract/events';
import { type EventInvite, meetups } from '@expat/contract/meetups';
import type { MemberSummary } from '@expat/contract/profiles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useAccount, useApiQuery, useServices, useSocketEvent, useTopic } from '../../data';
import { useNavigation } from '../../navigation';
import { Button, Card, Column, Divider, Text } from '../../ui';
import { EventRow } from '../events';
import { IconLine } from './IconLine';
import { usePlanClock } from './queries';
import { useStrings } from './strings';

interface EventInviteCardProps {
  invite: EventInvite;
  /** The other member of the match. */
  member: MemberSummary;
}

export function EventInviteCard(props: EventInviteCardProps): ReactNode {
  const isUpcoming = Date.parse(props.invite.event.startsAt) > usePlanClock();
  return isUpcoming ? <LiveInvite {...props} /> : <InviteDetails {...props} isUpcoming={false} />;
}

/** Refetches the invitation whenever the event or any of its tickets changes. */
function LiveInvite({ invite, member }: EventInviteCardProps): ReactNode {
  const { cache } = useServices();
  const currentInvite = useApiQuery(meetups.getEventInvite, { inviteId: invite.id }).data ?? invite;
  const refreshInvite = (): void => cache.refresh(meetups.getEventInvite);

  function handleEventChange({ eventId }: { eventId: string }): void {
    if (eventId === invite.event.id) refreshInvite();
  }

  useTopic(getEventTopic(invite.event.id), refreshInvite);
  useSocketEvent('eventSeatsChanged', handleEventChange);
  useSocketEvent('eventChanged', handleEventChange);
  return <InviteDetails invite={currentInvite} member={member} isUpcoming />;
}

function InviteDetails({
  invite,
  member,
  isUpcoming,
}: EventInviteCardProps & { isUpcoming: boolean }): ReactNode {
  const { event, ticketHolderIds } = invite;
  const t = useStrings();
  const navigation = useNavigation();
  const hasOwnTicket = ticketHolderIds.includes(useAccount().id);
  const hasOtherTicket = ticketHolderIds.includes(member.id);
  const isOpen = isUpcoming && !event.isCancelled;

  return (
    <Card>
      <Text variant="title">{t(hasOwnTicket && hasOtherTicket ? 'goingTogether' : 'goTogether')}</Text>
      <EventRow event={event} />
      <Divider />
      <Column gap="xs" aria-live="polite">
        <TicketStatus hasTicket={hasOwnTicket} text={t(hasOwnTicket ? 'ownTicket' : 'ownNoTicket')} />
        <TicketStatus
          hasTicket={hasOtherTicket}
          text={t(hasOtherTicket ? 'otherTicket' : 'otherNoTicket', { name: member.displayName })}
        />
      </Column>
      {isOpen && !hasOwnTicket && event.seatsLeft > 0 && (
        <Button
          label={t('getTicket')}
          isCompact
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
      )}
    </Card>
  );
}

function TicketStatus({ hasTicket, text }: { hasTicket: boolean; text: string }): ReactNode {
  return (
    <IconLine icon={hasTicket ? CircleCheck : CircleDashed} tone={hasTicket ? 'jade' : 'muted'} text={text} />
  );
}
