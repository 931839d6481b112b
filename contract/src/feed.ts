import type { FeatureContract } from './core/endpoint.ts';

export const feed = {};

export const feedContract = { endpoints: feed, errors: {}, events: {} } satisfies FeatureContract;
