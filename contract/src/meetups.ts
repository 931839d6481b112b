import type { FeatureContract } from './core/endpoint.ts';

export const meetups = {};

export const meetupsContract = { endpoints: meetups, errors: {}, events: {} } satisfies FeatureContract;
