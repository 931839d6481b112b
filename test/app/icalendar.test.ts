import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildICalendar } from '../../app/adapters/icalendar.ts';

const entry = {
  title: 'Dinner',
  startsAt: new Date('2027-01-08T19:00:00+08:00'),
  endsAt: new Date('2027-01-08T21:00:00+08:00'),
  location: '',
  notes: '',
};

const titles = fc.string({
  unit: fc.constantFrom('n', ' ', '好', '🥟', ',', ';', '\\', '\n', '\nEND:VEVENT'),
  size: 'medium',
});

function parseSummary(file) {
  const lines = file.replaceAll('\r\n ', '').split(/\r?\n/);
  const escapedValue = lines.find((line) => line.startsWith('SUMMARY:')).slice('SUMMARY:'.length);
  return escapedValue.replace(/\\(.)/g, (_, character) => (character === 'n' ? '\n' : character));
}

test('times are written in UTC', () => {
  expect(buildICalendar(entry)).toContain('DTSTART:20270108T110000Z\r\nDTEND:20270108T130000Z\r\n');
});

test('any title survives escaping and line folding', async () => {
  await fc.assert(
    fc.property(titles, (title) => parseSummary(buildICalendar({ ...entry, title })) === title),
    { seed: 2027 },
  );
});

test('no line exceeds 75 bytes', async () => {
  await fc.assert(
    fc.property(titles, (title) =>
      buildICalendar({ ...entry, title })
        .split('\r\n')
        .every((line) => Buffer.byteLength(line) <= 75),
    ),
    { seed: 2027 },
  );
});
