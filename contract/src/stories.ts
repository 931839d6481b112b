import type { FeatureContract } from './core/endpoint.ts';

export const stories = {};

export const storiesContract = { endpoints: stories, errors: {}, events: {} } satisfies FeatureContract;
