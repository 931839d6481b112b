import { pipeline } from 'node:stream';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { z } from 'zod';
import { OperatorError } from '../../platform/operator-error.ts';
import { findCentre } from './geometry-centre.ts';
import { cleanValue } from './parse-values.ts';
import { normaliseKey, RecordError, type SourceRecord } from './source-record.ts';

const propertiesSchema = z.record(z.string(), z.unknown()).default({}).catch({});
const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: propertiesSchema,
  geometry: z.unknown().optional(),
});

function formatValue(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

function buildRecord(feature: unknown, index: number): SourceRecord {
  const record: SourceRecord = { location: `feature ${index + 1}`, values: new Map() };
  const { data } = featureSchema.safeParse(feature);
  if (!data) return { ...record, error: new RecordError('not a GeoJSON feature') };

  // osmtogeojson nests the OpenStreetMap tags under `tags`.
  const properties = { ...data.properties, ...propertiesSchema.parse(data.properties.tags) };
  for (const [key, rawValue] of Object.entries({ ...properties, id: data.id ?? properties.id })) {
    const value = cleanValue(formatValue(rawValue));
    if (value) record.values.set(normaliseKey(key), value);
  }
  if (!data.geometry) return record;

  const centre = findCentre(data.geometry);
  if (!centre) return { ...record, error: new RecordError('invalid geometry') };
  record.values.set('lat', centre.lat.toFixed(7)).set('lng', centre.lng.toFixed(7));
  return record;
}

export async function* readGeoJsonRecords(text: AsyncIterable<string>): AsyncGenerator<SourceRecord> {
  // A stream error also ends the iteration below, so the callback has nothing to do.
  const features = pipeline(
    text,
    pick.withParserAsStream({ filter: 'features', streamValues: false }),
    streamArray.asStream(),
    () => undefined,
  );
  let featureCount = 0;

  try {
    for await (const { value } of features as AsyncIterable<{ value: unknown }>)
      yield buildRecord(value, featureCount++);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `The file is not valid GeoJSON, or is truncated, after feature ${featureCount}. ${(error as Error).message}`,
    );
  }
  if (featureCount === 0)
    throw new OperatorError('The JSON has no "features". A GeoJSON FeatureCollection is expected.');
}
