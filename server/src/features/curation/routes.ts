import type { Feature } from '../../platform/feature.ts';

export const curationFeature: Feature = { routes: [] };
