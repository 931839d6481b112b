import type { FeatureContract } from './core/endpoint.ts';

export const events = {};

export const eventsContract = { endpoints: events, errors: {}, events: {} } satisfies FeatureContract;
