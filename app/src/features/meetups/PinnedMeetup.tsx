import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { getVenueName } from '../venues';
import { PlanStrip } from './PlanStrip';
import { usePlanClock, usePlans } from './queries';
import { buildSchedule } from './schedule';
import { useStrings } from './strings';

/** The next accepted meet-up of a match. */
export function PinnedMeetup({ matchId }: { matchId: string }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  const plans = usePlans().data?.upcoming.filter(({ proposal }) => proposal.matchId === matchId) ?? [];
  const [item] = buildSchedule([], plans, usePlanClock());
  if (item?.kind !== 'meetup') return null;

  const { at, timeZone, venue } = item.plan.proposal;
  return (
    <PlanStrip
      icon={Pin}
      caption={t('pinnedMeetup', { time: format.dateTime(at, timeZone) })}
      title={getVenueName(venue, locale)}
      onPress={() => navigation.navigate('Meetup', { proposalId: item.id })}
    />
  );
}
