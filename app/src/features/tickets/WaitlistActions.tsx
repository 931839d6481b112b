import type { EventDetail } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../data';
import { Button, Row, useDialogs } from '../../ui';
import { usePushPermission } from '../notifications';
import { Caption } from './Caption';
import { useStrings } from './strings';
import { ticketQueries } from './ticket-queries';
import type { JoinEvent } from './use-join-event';

/** The footer of a full event: Join is disabled and reads "Full", beside the waitlist's button. */
export function WaitlistActions({ event, join }: { event: EventDetail; join: JoinEvent }): ReactNode {
  const t = useStrings();
  const { confirm } = useDialogs();
  const { id: eventId, waitlistPosition: position } = event;
  const { requestPermission } = usePushPermission();
  const joinWaitlist = useAction(tickets.joinWaitlist, {
    refreshes: ticketQueries,
    onSuccess: requestPermission,
  });
  const leaveWaitlist = useAction(tickets.leaveWaitlist, { refreshes: ticketQueries });

  function confirmLeaving(): void {
    confirm({
      title: t('leaveWaitlistQuestion'),
      message: t('leaveWaitlistWarning'),
      confirmLabel: t('leaveWaitlist'),
      onConfirm: () => leaveWaitlist.run({ eventId }),
    });
  }

  return (
    <>
      <Caption
        text={
          position
            ? t('waitlistPosition', { position })
            : (join.unavailableReason ?? t('waitlistExplanation'))
        }
      />
      <Row align="stretch">
        <Button label={t('full')} isDisabled onPress={join.joinEvent} style={styles.joinButton} />
        {position ? (
          <Button
            label={t('leaveWaitlist')}
            variant="secondary"
            isBusy={leaveWaitlist.isRunning}
            onPress={confirmLeaving}
            style={styles.waitlistButton}
          />
        ) : (
          <Button
            label={t('joinWaitlist')}
            isBusy={joinWaitlist.isRunning}
            isDisabled={Boolean(join.unavailableReason)}
            onPress={() => joinWaitlist.run({ eventId })}
            style={styles.waitlistButton}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ joinButton: { minWidth: 88 }, waitlistButton: { flex: 1 } });
