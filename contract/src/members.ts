import type { FeatureContract } from './core/endpoint.ts';

export const members = {};

export const membersContract = { endpoints: members, errors: {}, events: {} } satisfies FeatureContract;
