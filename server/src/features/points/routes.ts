import type { Feature } from '../../platform/feature.ts';

export const pointsFeature: Feature = { routes: [] };
