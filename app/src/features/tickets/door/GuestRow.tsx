import type { Guest } from '@expat/contract/tickets';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n';
import { Button } from '../../../ui';
import { MemberRow } from '../../profiles';
import { useStrings } from './strings';

interface GuestRowProps {
  guest: Guest;
  timeZone: string | undefined;
  onCheckIn: (shortCode: string) => void;
  onUndo: (ticketId: string) => void;
}

export function GuestRow({ guest, timeZone, onCheckIn, onUndo }: GuestRowProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { ticketId, member, shortCode, isComplimentary, checkedInAt } = guest;
  const details = [
    shortCode,
    isComplimentary && t('complimentary'),
    checkedInAt && t('arrivedAt', { time: format.time(checkedInAt, timeZone) }),
  ];

  const action = checkedInAt ? (
    <Button label={t('undo')} variant="plain" tone="jade" onPress={() => onUndo(ticketId)} />
  ) : (
    <Button label={t('checkIn')} variant="secondary" isCompact onPress={() => onCheckIn(shortCode)} />
  );
  return <MemberRow member={member} detail={details.filter(Boolean).join(' · ')} trailing={action} />;
}
