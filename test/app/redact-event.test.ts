import { expect, test } from 'vitest';
import { redactEvent } from '../../app/adapters/redact-event.ts';

const stacktrace = { frames: [{ function: 'sendMessage' }] };
const event = {
  message: 'private text',
  extra: { draft: 'private text' },
  exception: { values: [{ type: 'TypeError', value: 'Cannot parse private text', stacktrace }] },
};

test('a crash report contains no message text', () => {
  expect(JSON.stringify(redactEvent(event))).not.toContain('private');
});

test('a crash report keeps the error type and stack', () => {
  expect(redactEvent(event).exception.values).toMatchObject([{ type: 'TypeError', stacktrace }]);
});
