import type { FeatureContract } from './core/endpoint.ts';

export const payments = {};

export const paymentsContract = { endpoints: payments, errors: {}, events: {} } satisfies FeatureContract;
