import type { EventSummary } from '@expat/contract/events';
import type { ReactNode } from 'react';
import { useNow } from '../../../data';
import { useFormat } from '../../../i18n';
import { Notice } from '../../../ui';
import { useStrings } from './strings';

const maxUsualOffsetMs = 12 * 60 * 60 * 1000;

/** Warns an editor who opened the door of another day's event, since a recurring event keeps its title. */
export function EventDateNotice({ event }: { event: EventSummary }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const offsetMs = Math.abs(Date.parse(event.startsAt) - useNow(60_000));
  if (offsetMs <= maxUsualOffsetMs) return null;
  return <Notice text={t('checkDate', { time: format.dateTime(event.startsAt, event.timeZone) })} />;
}
