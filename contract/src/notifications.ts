import type { FeatureContract } from './core/endpoint.ts';

export const notifications = {};

export const notificationsContract = {
  endpoints: notifications,
  errors: {},
  events: {},
} satisfies FeatureContract;
