import type { EventDetail } from '@expat/contract/events';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation';
import { Button, Row, Text } from '../../ui';
import { useEventStatus, usePriceText } from '../events';
import { Caption } from './Caption';
import { HoldActions } from './HoldActions';
import { useStrings } from './strings';
import { useCancelPolicy } from './use-cancel-policy';
import { useJoinEvent } from './use-join-event';
import { WaitlistActions } from './WaitlistActions';

/** The footer of the event screen, which shows the member's next step. */
export function JoinActions({ event }: { event: EventDetail }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const { myTicket } = event;
  const status = useEventStatus(event);
  const priceText = usePriceText(event.priceFen);
  const { deadlineText } = useCancelPolicy(event, event.priceFen);
  const join = useJoinEvent(event.id, myTicket?.priceFen ?? event.priceFen);

  if (myTicket?.state === 'pending') return <HoldActions ticket={myTicket} join={join} />;
  if (myTicket) {
    const openTicket = (): void => navigation.navigate('Ticket', { ticketId: myTicket.id });
    return <Button label={t('viewTicket')} icon={QrCode} tone="jade" onPress={openTicket} />;
  }
  if (status === 'full') return <WaitlistActions event={event} join={join} />;
  if (status !== 'open') {
    return (
      <Button
        label={t(status === 'cancelled' ? 'eventCancelled' : status)}
        isDisabled
        onPress={join.joinEvent}
      />
    );
  }

  return (
    <>
      <Row gap="xl">
        <Text variant="section">{priceText}</Text>
        <Button
          label={t('join')}
          isBusy={join.isJoining}
          isDisabled={Boolean(join.unavailableReason)}
          onPress={join.joinEvent}
          style={styles.joinButton}
        />
      </Row>
      <Caption text={join.unavailableReason ?? deadlineText} />
    </>
  );
}

const styles = StyleSheet.create({ joinButton: { flex: 1 } });
