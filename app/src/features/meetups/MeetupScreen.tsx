import type { MeetupPlan } from '@expat/contract/meetups';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Button, Column, EmptyState, LoadedScroll, Row, Screen } from '../../ui';
import { AddToCalendarButton } from '../calendar';
import { DirectionsButtons, formatLocation, VenueMap } from '../maps';
import { formatPlanText } from './plan-text';
import { CancelProposalButton, SharePlanButton } from './ProposalActions';
import { ProposalCard } from './ProposalCard';
import { usePlans } from './queries';
import { useStrings } from './strings';

/** Reads from the cached plans, so it opens offline. */
export function MeetupScreen({ route, navigation }: ScreenProps<'Meetup'>): ReactNode {
  const t = useStrings();
  const plans = usePlans();
  const plan = plans.data?.upcoming.find(({ proposal }) => proposal.id === route.params.proposalId);

  const chatButton = plan && (
    <Button
      label={t('openChat')}
      icon={MessageCircle}
      variant={plan.proposal.state === 'accepted' ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Chat', { matchId: plan.proposal.matchId }, { pop: true })}
    />
  );

  return (
    <Screen title={plan && t('meetupWith', { name: plan.member.displayName })} footer={chatButton}>
      <LoadedScroll query={plans} gap="lg">
        {() =>
          plan ? (
            <>
              <ProposalCard {...plan} acceptedActions={<MeetupActions plan={plan} />} />
              <VenueMap venue={plan.proposal.address} />
            </>
          ) : (
            <EmptyState
              icon={CalendarX}
              title={t('meetupOver')}
              action={{ label: t('plans'), onPress: () => navigation.popTo('Plans') }}
            />
          )
        }
      </LoadedScroll>
    </Screen>
  );
}

function MeetupActions({ plan }: { plan: MeetupPlan }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { proposal, member } = plan;
  const calendarEntry = {
    title: t('meetupWith', { name: member.displayName }),
    startsAt: proposal.at,
    location: formatLocation(proposal.address, locale),
    notes: formatPlanText(plan, locale),
  };

  return (
    <Column gap="sm">
      <DirectionsButtons venue={proposal.address} />
      <Row wraps>
        <SharePlanButton {...plan} />
        <AddToCalendarButton entry={calendarEntry} />
      </Row>
      <CancelProposalButton {...plan} />
    </Column>
  );
}
