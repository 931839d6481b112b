import type { EventSummary } from '@expat/contract/events';
import { getCancelDeadline } from '@expat/contract/tickets';
import { useNow } from '../../data';
import { useFormat } from '../../i18n';
import { useStrings } from './strings';

interface CancelPolicy {
  canCancel: boolean;
  /** States the exact refund deadline. Undefined when there is nothing to refund. */
  deadlineText: string | undefined;
}

export function useCancelPolicy(event: EventSummary, priceFen: number): CancelPolicy {
  const t = useStrings();
  const format = useFormat();
  const cancelDeadline = getCancelDeadline(new Date(event.startsAt), priceFen);
  const canCancel = useNow(10_000) <= cancelDeadline.getTime();
  if (priceFen === 0) return { canCancel, deadlineText: undefined };

  const deadline = format.dateTime(cancelDeadline.toISOString(), event.timeZone);
  return { canCancel, deadlineText: t(canCancel ? 'refundableUntil' : 'refundsClosed', { deadline }) };
}
