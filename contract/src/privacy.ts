import type { FeatureContract } from './core/endpoint.ts';

export const privacy = {};

export const privacyContract = { endpoints: privacy, errors: {}, events: {} } satisfies FeatureContract;
