import type { EventSummary, TicketStatus } from '@expat/contract/events';
import { matchingLimits } from '@expat/contract/matching';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useNow } from '../../data';
import { useNavigation } from '../../navigation';
import { ListRow, RowGroup } from '../../ui';
import { useStrings } from './strings';

interface EventLinksProps {
  event: EventSummary;
  ticket: TicketStatus | null;
  /** Further rows of the same group. */
  children?: ReactNode;
}

export function EventLinks({ event, ticket, children }: EventLinksProps): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const params = { eventId: event.id };
  const hoursSinceStart = (useNow(60_000) - Date.parse(event.startsAt)) / 3_600_000;
  const hasMetTonight = ticket?.state === 'checkedIn' && hoursSinceStart < matchingLimits.metTonightHours;

  return (
    <RowGroup>
      {hasMetTonight && (
        <ListRow
          icon={Sparkles}
          title={t('metTonight')}
          detail={t('metTonightDetail')}
          onPress={() => navigation.navigate('MetTonight', params)}
        />
      )}
      {hoursSinceStart < 0 && !event.isCancelled && (
        <ListRow
          icon={UserPlus}
          title={t('inviteMatch')}
          onPress={() => navigation.navigate('InviteToEvent', params)}
        />
      )}
      <ListRow
        icon={PenLine}
        title={t('postAbout')}
        onPress={() => navigation.navigate('PostComposer', params)}
      />
      {children}
    </RowGroup>
  );
}
