import type { MeetupPlan } from '@expat/contract/meetups';
import type { Ticket } from '@expat/contract/tickets';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation';
import { EmptyState, ListRow, LoadedScroll, RowGroup, Screen, Section } from '../../ui';
import { TicketRow, useMyTickets } from '../tickets';
import { FeedbackPrompts } from './FeedbackPrompts';
import { MeetupRow } from './MeetupRow';
import { usePlanClock, usePlans } from './queries';
import { buildSchedule, getProposalState } from './schedule';
import { useStrings } from './strings';

export function PlansScreen(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const plans = usePlans();
  const tickets = useMyTickets();
  const combinedQuery = {
    data: plans.data && tickets.data && { plans: plans.data.upcoming, tickets: tickets.data },
    error: plans.error ?? tickets.error,
    reload: () => Promise.all([plans.reload(), tickets.reload()]),
  };

  return (
    <Screen title={t('plans')}>
      <LoadedScroll query={combinedQuery}>
        {(data) => (
          <>
            <FeedbackPrompts />
            <PlanSections {...data} />
            <RowGroup>
              <ListRow
                title={t('allTickets')}
                icon={TicketIcon}
                onPress={() => navigation.navigate('MyTickets')}
              />
            </RowGroup>
          </>
        )}
      </LoadedScroll>
    </Screen>
  );
}

function PlanSections({ plans, tickets }: { plans: MeetupPlan[]; tickets: Ticket[] }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const nowMs = usePlanClock();
  const schedule = buildSchedule(tickets, plans, nowMs);
  const pendingPlans = plans.filter(({ proposal }) => getProposalState(proposal, nowMs) === 'pending');

  if (schedule.length === 0 && pendingPlans.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('noPlans')}
        detail={t('noPlansDetail')}
        action={{ label: t('browseEvents'), onPress: () => navigation.popTo('Tabs', { screen: 'Events' }) }}
      />
    );
  }

  return (
    <>
      {schedule.length > 0 && (
        <Section title={t('comingUp')}>
          <RowGroup>
            {schedule.map((item) =>
              item.kind === 'ticket' ? (
                <TicketRow key={item.id} ticket={item.ticket} />
              ) : (
                <MeetupRow key={item.id} {...item.plan} />
              ),
            )}
          </RowGroup>
        </Section>
      )}
      {pendingPlans.length > 0 && (
        <Section title={t('pending')}>
          <RowGroup>
            {pendingPlans.map((plan) => (
              <MeetupRow key={plan.proposal.id} {...plan} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
