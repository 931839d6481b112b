import type { TicketStatus } from '@expat/contract/events';
import { Duration } from 'luxon';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useNow, useServices } from '../../data';
import { useFormat } from '../../i18n';
import { Button, Icon, Row, Text } from '../../ui';
import { CancelTicketButton } from './CancelTicketButton';
import { Caption } from './Caption';
import { useStrings } from './strings';
import { ticketQueries } from './ticket-queries';
import type { JoinEvent } from './use-join-event';

function HoldCountdown({ expiresAt, isOffer }: { expiresAt: string; isOffer: boolean }): ReactNode {
  const t = useStrings();
  const { cache } = useServices();
  const seconds = Math.max(0, Math.ceil((Date.parse(expiresAt) - useNow(1000)) / 1000));
  const countdown = Duration.fromObject({ seconds }).toFormat(seconds < 3600 ? 'm:ss' : 'h:mm:ss');
  const isExpired = seconds === 0;

  useEffect(() => {
    if (isExpired) cache.refresh(...ticketQueries);
  }, [isExpired, cache]);

  return (
    <Row justify="center" role="timer">
      <Icon shape={Timer} size={17} tone="gold" />
      <Text variant="label" tone="gold" style={styles.countdown}>
        {isExpired ? t('seatReleased') : t(isOffer ? 'seatOffered' : 'seatHeld', { countdown })}
      </Text>
    </Row>
  );
}

/** The countdown and buttons of a pending ticket: an unpaid hold or a waitlist offer. */
export function HoldActions({ ticket, join }: { ticket: TicketStatus; join: JoinEvent }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const isOffer = ticket.source === 'waitlist';
  const offerLabel =
    ticket.priceFen > 0 ? t('takeSeatFor', { price: format.money(ticket.priceFen) }) : t('takeSeat');
  const idleLabel = isOffer ? offerLabel : t('resumePayment');

  return (
    <>
      {ticket.holdExpiresAt && <HoldCountdown expiresAt={ticket.holdExpiresAt} isOffer={isOffer} />}
      <Button
        label={join.isJoining && ticket.priceFen > 0 ? t('paying') : idleLabel}
        isBusy={join.isJoining}
        isDisabled={Boolean(join.unavailableReason)}
        onPress={join.joinEvent}
      />
      <Caption text={join.unavailableReason} />
      {!join.isJoining && <CancelTicketButton ticket={ticket} />}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
