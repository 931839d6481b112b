import type { FeatureContract } from './core/endpoint.ts';

export const pointValues = { review: 10, story: 20, post: 2, checkIn: 15 } as const;
export type PointKind = keyof typeof pointValues;

export const points = {};

export const pointsContract = { endpoints: points, errors: {}, events: {} } satisfies FeatureContract;
