import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { addHours } from './events.ts';
import { createTestImage, getMediaFixturePath } from './media.ts';
import { cities } from './world.ts';

const maxEnumVariants = 8;
const sampleText = 'Sample text for any field';

/** Values for required fields whose schema alone does not determine a valid one, by field name. */
function buildDefaultValues(now) {
  const future = addHours(now, 96).toISOString();
  return {
    cityId: cities.shanghai,
    homeCityId: cities.shanghai,
    lat: 31.2131,
    lng: 121.4412,
    address: `${randomUUID()}@test.example`,
    code: '000000',
    token: randomUUID(),
    birthYear: 1994,
    amountFen: 5000,
    capacity: 10,
    at: future,
    startsAt: future,
    until: future,
    startsOn: future.slice(0, 10),
    endsOn: future.slice(0, 10),
    bodyHtml: `<p>${sampleText}</p>`,
    id: randomUUID(),
    revisionId: randomUUID(),
  };
}

/** For endpoints whose fields depend on each other. Each returns one set of fields per input. */
const fieldSetsByEndpoint = {
  'safety.createReport': (ids) =>
    ['profile', 'review', 'post', 'comment', 'story', 'message', 'venue', 'guide'].map((targetType) => ({
      targetType,
      targetId: ids[`${targetType}Id`] ?? ids.memberId,
    })),
  'translation.translateContent': (ids) =>
    ['message', 'review', 'post', 'bio'].map((kind) => ({
      kind,
      id: ids[`${kind}Id`] ?? ids.memberId,
      targetLocale: 'zh',
    })),
  'media.uploadPhoto': ({ matchId }) => [{}, { matchId }],
  'media.chatPhotoFile': ({ chatPhotoId }) => [{ photoId: chatPhotoId }],
  'media.renewUploads': ({ photoId }) => [{ ids: [photoId] }],
  'matching.saveTrip': ({ tripId }) => [{ id: tripId }],
  'matching.deleteTrip': ({ tripId }) => [{ id: tripId }],
  'matching.getStack': () => [{}, { cityId: cities.shanghai }],
  'curation.updateVenue': () => [{ nameEn: sampleText }],
  'profiles.saveProfile': ({ photoId }) => [{ photoIds: [photoId] }],
  'guides.createGuide': ({ venueId }) => [{ entries: [{ venueId, note: { en: '', zh: '' } }] }],
  'guides.updateGuide': ({ venueId }) => [{ entries: [{ venueId, note: { en: '', zh: '' } }] }],
};

function buildValue(fieldName, schema, values, index = 0) {
  if (schema.enum) return schema.enum[index];
  if (schema.anyOf)
    return schema.anyOf.some(({ type }) => type === 'null')
      ? null
      : buildValue(fieldName, schema.anyOf[0], values);
  if (fieldName in values) return values[fieldName];

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, buildValue(name, schema.properties[name], values)]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, (_, itemIndex) =>
        buildValue('', schema.items, values, itemIndex),
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return sampleText;
  }
}

/** `input`, then copies of it with each other value of each boolean or small enum that is not in `fixedFields`. */
function listVariants(input, schema, fixedFields) {
  const variants = Object.entries(schema.properties).flatMap(([name, property]) => {
    const options = property.type === 'boolean' ? [true, false] : (property.enum ?? []);
    if (name in fixedFields || options.length > maxEnumVariants) return [];
    return options
      .filter((option) => option !== (input[name] ?? property.default))
      .map((option) => ({ ...input, [name]: option }));
  });
  return [input, ...variants];
}

/**
 * Builds inputs that an entry of the contract's `endpoints` accepts. `ids` supplies ID fields by name, such as
 * `postId`. It throws if the result is invalid, so a new endpoint is never skipped silently.
 */
export function buildValidInputs({ name, endpoint }, ids, now) {
  const schema = z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' });
  return (fieldSetsByEndpoint[name]?.(ids) ?? [{}]).flatMap((fields) => {
    const input = { ...buildValue('', schema, { ...buildDefaultValues(now), ...ids }), ...fields };
    const { error } = endpoint.input.safeParse(input);
    if (error)
      throw new Error(
        `Add values for ${name} to valid-input.ts or api-fixture.ts:\n${z.prettifyError(error)}`,
      );
    return listVariants(input, schema, fields).filter((variant) => endpoint.input.safeParse(variant).success);
  });
}

const uploadBodyLoaders = {
  'media.uploadPhoto': () => createTestImage(),
  'media.uploadVideo': () => readFile(getMediaFixturePath('with-location.mov')),
};

/** Sends an input, with a valid file if the endpoint takes one. Returns the status and the body text. */
export async function sendValidRequest(caller, { name, endpoint }, input) {
  const upload = endpoint.body === 'stream' && {
    body: await uploadBodyLoaders[name](),
    headers: { 'content-type': 'application/octet-stream' },
  };
  const response = await caller.send(endpoint, input, upload || undefined);
  return { name, input, status: response.status, text: await response.text() };
}

/** Sends every valid input of every entry, one at a time. */
export async function walkEndpoints(world, caller, entries, ids) {
  const responses = [];
  for (const entry of entries) {
    for (const input of buildValidInputs(entry, ids, world.clock.now())) {
      responses.push(await sendValidRequest(caller, entry, input));
    }
  }
  return responses;
}
