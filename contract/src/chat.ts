import type { FeatureContract } from './core/endpoint.ts';

export const chat = {};

export const chatContract = { endpoints: chat, errors: {}, events: {} } satisfies FeatureContract;
