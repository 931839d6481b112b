import type { FeatureContract } from './core/endpoint.ts';

export const follows = {};

export const followsContract = { endpoints: follows, errors: {}, events: {} } satisfies FeatureContract;
