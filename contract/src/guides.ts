import type { FeatureContract } from './core/endpoint.ts';

export const guides = {};

export const guidesContract = { endpoints: guides, errors: {}, events: {} } satisfies FeatureContract;
