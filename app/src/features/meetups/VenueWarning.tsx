import { type MeetProposal, type MeetupPlan, meetups } from '@expat/contract/meetups';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Button, Chip, Column, radius, Rail, space, Text, themedStyles } from '../../ui';
import { getVenueName } from '../venues';
import { IconLine } from './IconLine';
import { useStrings } from './strings';

/** Both members see the warning. Only the one who received the proposal gets advice and alternatives. */
export function VenueWarning({ proposal, member }: MeetupPlan): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const { warnings } = proposal.background;
  if (warnings.length === 0) return null;

  const name = member.displayName;
  const isReceived = proposal.proposerId === member.id;
  // In a new city no venue has reviews, so that warning alone does not suggest a scam at a park or a café.
  const isScamPattern =
    warnings.includes('addedByProposer') || ['bar', 'nightlife'].includes(proposal.venue.category);
  const adviceText = t(isScamPattern ? 'scamAdvice' : 'generalAdvice');
  const warningTexts = {
    unlisted: t('unlisted'),
    addedByProposer: isReceived ? t('addedByOther', { name }) : t('addedByYou'),
    noIndependentReviews: t('noIndependentReviews'),
  };

  return (
    <>
      <Column gap="xs" style={styles.warning}>
        {warnings.map((warning) => (
          <IconLine key={warning} icon={TriangleAlert} tone="gold" text={warningTexts[warning]} />
        ))}
        <Text variant="detail">{isReceived ? adviceText : t('warningShownToOther', { name })}</Text>
        {isReceived && (
          <Button
            label={t('reportProposal')}
            variant="plain"
            tone="gold"
            onPress={() => navigation.navigate('Report', { targetType: 'message', targetId: proposal.id })}
            style={styles.reportButton}
          />
        )}
      </Column>
      {isReceived && <Alternatives proposal={proposal} />}
    </>
  );
}

function Alternatives({
  proposal: { id: proposalId, matchId, at, state },
}: {
  proposal: MeetProposal;
}): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const venues = useApiQuery(meetups.listAlternatives, { proposalId }).data ?? [];
  const proposeInstead = (venueId?: string): void =>
    navigation.navigate('ProposeMeetup', {
      matchId,
      venueId,
      at,
      replacesId: state === 'pending' ? proposalId : undefined,
    });

  return (
    <Column>
      <Text variant="detail" isStrong>
        {t('alternatives')}
      </Text>
      <Rail gap="sm">
        {venues.map((venue) => (
          <Chip
            key={venue.id}
            label={`${getVenueName(venue, locale)} ★ ${venue.avgRating?.toFixed(1)}`}
            onPress={() => proposeInstead(venue.id)}
          />
        ))}
        <Chip label={t('somewhereElse')} onPress={() => proposeInstead()} />
      </Rail>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  warning: { padding: space.md, borderRadius: radius.field, backgroundColor: palette.goldTint },
  reportButton: { alignSelf: 'flex-start', margin: -space.sm },
}));
