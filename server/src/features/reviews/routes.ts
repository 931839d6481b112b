import type { Feature } from '../../platform/feature.ts';

export const reviewsFeature: Feature = { routes: [] };
