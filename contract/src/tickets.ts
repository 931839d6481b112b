import type { FeatureContract } from './core/endpoint.ts';

export const tickets = {};

export const ticketsContract = { endpoints: tickets, errors: {}, events: {} } satisfies FeatureContract;
