import type { Feature } from '../../platform/feature.ts';

export const safetyFeature: Feature = { routes: [] };
