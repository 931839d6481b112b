import type { FeatureContract } from './core/endpoint.ts';

export const curation = {};

export const curationContract = { endpoints: curation, errors: {}, events: {} } satisfies FeatureContract;
