import type { FeatureContract } from './core/endpoint.ts';

export const points = {};

export const pointsContract = { endpoints: points, errors: {}, events: {} } satisfies FeatureContract;
