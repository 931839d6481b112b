import type { FeatureContract } from './core/endpoint.ts';

export const matching = {};

export const matchingContract = { endpoints: matching, errors: {}, events: {} } satisfies FeatureContract;
