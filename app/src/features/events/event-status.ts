import { eventRules, type EventSummary } from '@expat/contract/events';
import { useNow } from '../../data';
import { useFormat } from '../../i18n';
import { useStrings } from './strings';

export type EventStatus = 'open' | 'full' | 'started' | 'ended' | 'cancelled';

export function useEventStatus(event: EventSummary): EventStatus {
  const hoursSinceStart = (useNow(30_000) - Date.parse(event.startsAt)) / 3_600_000;
  if (event.isCancelled) return 'cancelled';
  if (hoursSinceStart >= eventRules.inProgressHours) return 'ended';
  if (hoursSinceStart >= 0) return 'started';
  return event.seatsLeft === 0 ? 'full' : 'open';
}

export function usePriceText(priceFen: number): string {
  const t = useStrings();
  const format = useFormat();
  return priceFen === 0 ? t('free') : format.money(priceFen);
}
