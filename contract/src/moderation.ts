import type { FeatureContract } from './core/endpoint.ts';

export const moderation = {};

export const moderationContract = { endpoints: moderation, errors: {}, events: {} } satisfies FeatureContract;
