import type { FeatureContract } from './core/endpoint.ts';

export const safety = {};

export const safetyContract = { endpoints: safety, errors: {}, events: {} } satisfies FeatureContract;
