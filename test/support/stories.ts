import { randomUUID } from 'node:crypto';
import { stories } from '@expat/contract/stories';

/** Publishes a story and returns its input. Pass `publish: false` for a draft. */
export async function createTestStory(author, overrides = {}) {
  const input = {
    id: randomUUID(),
    title: 'A morning in the lanes',
    bodyHtml: '<p>The city wakes up one steamer at a time.</p>',
    publish: true,
    ...overrides,
  };
  await author.call(stories.createStory, input);
  return input;
}
