import type { Feature } from '../../platform/feature.ts';

export const matchingFeature: Feature = { routes: [] };
