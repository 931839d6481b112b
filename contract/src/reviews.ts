import type { FeatureContract } from './core/endpoint.ts';

export const reviews = {};

export const reviewsContract = { endpoints: reviews, errors: {}, events: {} } satisfies FeatureContract;
