import { DateTime } from 'luxon';
import { v5 as createNameBasedUuid } from 'uuid';
import type { CalendarEntry } from '../src/ports/calendar';

// RFC 5545 limits a line to 75 bytes. 18 code points take at most 72 in UTF-8.
const lineSegment = /[^]{1,18}/gu;

function formatTextProperty(name: string, value: string): string {
  const escapedValue = value.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
  return [`${name}:`, ...(escapedValue.match(lineSegment) ?? [])].join('\r\n ');
}

function formatTimestamp(time: Date): string {
  return DateTime.fromJSDate(time, { zone: 'utc' }).setLocale('en-US').toFormat("yyyyMMdd'T'HHmmss'Z'");
}

/** An iCalendar file of one event. The UID derives from the entry, so a second import updates the first. */
export function buildICalendar({ title, startsAt, endsAt, location, notes }: CalendarEntry): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Expat Social//EN',
    'BEGIN:VEVENT',
    `UID:${createNameBasedUuid(`${startsAt.toISOString()} ${title}`, createNameBasedUuid.URL)}`,
    `DTSTAMP:${formatTimestamp(new Date())}`,
    `DTSTART:${formatTimestamp(startsAt)}`,
    `DTEND:${formatTimestamp(endsAt)}`,
    formatTextProperty('SUMMARY', title),
    formatTextProperty('LOCATION', location),
    formatTextProperty('DESCRIPTION', notes),
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
