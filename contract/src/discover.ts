import type { FeatureContract } from './core/endpoint.ts';

export const discover = {};

export const discoverContract = { endpoints: discover, errors: {}, events: {} } satisfies FeatureContract;
