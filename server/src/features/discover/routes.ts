import type { Feature } from '../../platform/feature.ts';

export const discoverFeature: Feature = { routes: [] };
