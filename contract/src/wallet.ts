import type { FeatureContract } from './core/endpoint.ts';

export const wallet = {};

export const walletContract = { endpoints: wallet, errors: {}, events: {} } satisfies FeatureContract;
