import type { Feature } from '../../platform/feature.ts';

export const venuesFeature: Feature = { routes: [] };
