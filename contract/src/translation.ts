import type { FeatureContract } from './core/endpoint.ts';

export const translation = {};

export const translationContract = {
  endpoints: translation,
  errors: {},
  events: {},
} satisfies FeatureContract;
