import { buildICalendar } from '../../../app/adapters/icalendar';
import type { Calendar } from '../../../app/src/ports/calendar';

/** Downloads the iCalendar file that an Android phone passes to its calendar app. */
export const calendar: Calendar = {
  addEntry(entry) {
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(buildICalendar(entry))}`;
    link.download = 'plan.ics';
    link.click();
    return Promise.resolve('opened');
  },
};
