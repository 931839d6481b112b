import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { useDirections } from '../maps';
import { useMyTickets } from '../tickets';
import { getVenueName } from '../venues';
import { PlanStrip } from './PlanStrip';
import { usePlanClock, usePlans } from './queries';
import { buildSchedule, findNextUp } from './schedule';
import { useStrings } from './strings';

/** Always mounted above the tabs, which also keeps tickets and plans in the offline cache. */
export function NextUpStrip(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  const { showDriverCard } = useDirections();
  const tickets = useMyTickets().data ?? [];
  const plans = usePlans().data?.upcoming ?? [];
  const nowMs = usePlanClock();
  const item = findNextUp(buildSchedule(tickets, plans, nowMs), nowMs);

  if (!item) return null;
  if (item.kind === 'ticket') {
    const { event } = item.ticket;
    return (
      <PlanStrip
        icon={QrCode}
        caption={t('nextUp', { time: format.dateTime(event.startsAt, event.timeZone) })}
        title={event.title[locale]}
        actionLabel={t('showQrCode')}
        onPress={() => navigation.navigate('Ticket', { ticketId: item.id })}
      />
    );
  }

  const { proposal, member } = item.plan;
  return (
    <PlanStrip
      icon={CarTaxiFront}
      caption={t('nextUp', { time: format.dateTime(proposal.at, proposal.timeZone) })}
      title={`${getVenueName(proposal.venue, locale)} · ${member.displayName}`}
      actionLabel={t('showDriverCard')}
      onPress={() => showDriverCard(proposal.address)}
    />
  );
}
