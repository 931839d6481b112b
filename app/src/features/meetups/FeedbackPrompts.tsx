import { type MeetupOutcome, type MeetupPlan, meetups } from '@expat/contract/meetups';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../data';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Card, Chip, Column, IconButton, type MenuItem, Row, space, Text, toast, useDialogs } from '../../ui';
import { getVenueName } from '../venues';
import { IconLine } from './IconLine';
import { usePlans } from './queries';
import { useStrings } from './strings';

/** The private question about each recent meet-up. `matchId` limits it to one match. */
export function FeedbackPrompts({ matchId }: { matchId?: string }): ReactNode {
  const plans = usePlans().data?.awaitingFeedback ?? [];
  return plans
    .filter(({ proposal }) => !matchId || proposal.matchId === matchId)
    .map((plan) => <FeedbackCard key={plan.proposal.id} {...plan} />);
}

/** Returns a function that offers the next step for an outcome: a review, or a report. */
function useFollowUp({ proposal: { venue }, member }: MeetupPlan): (outcome: MeetupOutcome) => void {
  const t = useStrings();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const place = getVenueName(venue, useLocale());

  const reviewItem: MenuItem = {
    label: t('reviewPlace', { place }),
    icon: Star,
    onPress: () => navigation.navigate('ReviewEditor', { venueId: venue.id }),
  };
  const reportItems: MenuItem[] = [
    {
      label: t('reportMember', { name: member.displayName }),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'profile', targetId: member.id }),
    },
    {
      label: t('reportPlace', { place }),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'venue', targetId: venue.id }),
    },
  ];

  return (outcome) => {
    if (outcome === 'good') showMenu({ title: t('goodFollowUp'), items: [reviewItem] });
    if (outcome === 'problem') showMenu({ title: t('problemFollowUp'), items: [...reportItems, reviewItem] });
    if (outcome === 'didNotMeet') toast.success(t('feedbackThanks'));
  };
}

function FeedbackCard(plan: MeetupPlan): ReactNode {
  const { proposal, member } = plan;
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const showFollowUp = useFollowUp(plan);
  const saveFeedback = useAction(meetups.saveFeedback, {
    refreshes: [meetups.listPlans],
    onSuccess: (_output, { outcome }) => showFollowUp(outcome),
  });
  const submitOutcome = (outcome: MeetupOutcome): void =>
    saveFeedback.run({ proposalId: proposal.id, outcome });

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column isFlexible>
          <Text variant="title">{t('feedbackQuestion', { name: member.displayName })}</Text>
          <Text variant="detail" tone="muted">
            {getVenueName(proposal.venue, locale)} · {format.date(proposal.at, proposal.timeZone)}
          </Text>
        </Column>
        <IconButton
          icon={X}
          label={t('skipped')}
          tone="muted"
          onPress={() => submitOutcome('skipped')}
          style={styles.skipButton}
        />
      </Row>
      <Row wraps style={{ rowGap: 0 }}>
        {(['good', 'problem', 'didNotMeet'] as const).map((outcome) => (
          <Chip key={outcome} label={t(outcome)} onPress={() => submitOutcome(outcome)} />
        ))}
      </Row>
      <IconLine icon={Lock} text={t('feedbackPrivacy', { name: member.displayName })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  skipButton: { margin: -space.md, marginLeft: 0 },
});
