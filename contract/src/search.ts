import type { FeatureContract } from './core/endpoint.ts';

export const search = {};

export const searchContract = { endpoints: search, errors: {}, events: {} } satisfies FeatureContract;
