import type { MeetupPlan } from '@expat/contract/meetups';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { Card, Column, Divider, Pill, Row, Text, useIsLargeText } from '../../ui';
import { useAreaText } from '../geo';
import { getStreetAddress } from '../maps';
import { VenueRow } from '../venues';
import { AnswerButtons, CancelProposalButton, PlanShortcuts } from './ProposalActions';
import { usePlanClock } from './queries';
import { getProposalState, isOver } from './schedule';
import { useStrings } from './strings';
import { VenueBackground } from './VenueBackground';
import { VenueWarning } from './VenueWarning';

interface ProposalCardProps extends MeetupPlan {
  /** Replaces the buttons of an accepted proposal. */
  acceptedActions?: ReactNode;
}

const stateTones = {
  pending: 'gold',
  accepted: 'jade',
  declined: 'muted',
  cancelled: 'muted',
  expired: 'muted',
} as const;

export function ProposalCard({ acceptedActions, ...plan }: ProposalCardProps): ReactNode {
  const { proposal, member } = plan;
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const areaText = useAreaText(proposal.venue);
  const isLargeText = useIsLargeText();
  const nowMs = usePlanClock();
  const state = getProposalState(proposal, nowMs);
  const isReceived = proposal.proposerId === member.id;
  const isActive = state === 'pending' || (state === 'accepted' && !isOver(Date.parse(proposal.at), nowMs));

  function renderActions(): ReactNode {
    if (state === 'accepted') return acceptedActions ?? <PlanShortcuts {...plan} />;
    return isReceived ? <AnswerButtons proposalId={proposal.id} /> : <CancelProposalButton {...plan} />;
  }

  return (
    <Card testID="proposal-card">
      <Column gap="xs">
        <Row justify="space-between" wraps={isLargeText}>
          <Text variant="detail" tone="muted">
            {isReceived ? t('proposedByOther', { name: member.displayName }) : t('proposedByYou')}
          </Text>
          <Pill label={t(state)} tone={stateTones[state]} />
        </Row>
        <Text variant={isActive ? 'section' : 'title'} tone={isActive ? 'ink' : 'muted'}>
          {format.dateTime(proposal.at, proposal.timeZone)}
        </Text>
      </Column>
      <VenueRow venue={proposal.venue} note={getStreetAddress(proposal.address, locale) ?? areaText} />
      {isActive && (
        <>
          <Divider />
          <VenueBackground background={proposal.background} />
          <VenueWarning {...plan} />
          {renderActions()}
        </>
      )}
    </Card>
  );
}
