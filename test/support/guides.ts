import { randomUUID } from 'node:crypto';
import { guides } from '@expat/contract/guides';
import { cities } from './world.ts';

export function buildTestGuideContent(venues, overrides = {}) {
  return {
    kind: 'list',
    cityId: cities.shanghai,
    title: { en: 'Quiet cafés', zh: '安静的咖啡馆' },
    body: { en: '', zh: '' },
    entries: venues.map(({ id }) => ({ venueId: id, note: { en: 'Sit upstairs.', zh: '坐二楼。' } })),
    ...overrides,
  };
}

/** Publishes a list through the API as an editor or an expert. `overrides` are fields of the request. */
export async function createTestGuide(author, venues, overrides = {}) {
  const input = { id: randomUUID(), ...buildTestGuideContent(venues, overrides) };
  await author.call(guides.createGuide, input);
  return input;
}
