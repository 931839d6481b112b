import type { Feature } from '../../platform/feature.ts';

export const geoFeature: Feature = { routes: [] };
