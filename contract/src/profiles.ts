import { z } from 'zod';
import type { FeatureContract } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { photo } from './media.ts';

/** A member as shown beside what they wrote. */
export const memberSummary = z.object({
  id,
  displayName: z.string(),
  photo: photo.nullable(),
  isExpert: z.boolean(),
});
export type MemberSummary = z.infer<typeof memberSummary>;

export const profiles = {};

export const profilesContract = { endpoints: profiles, errors: {}, events: {} } satisfies FeatureContract;
