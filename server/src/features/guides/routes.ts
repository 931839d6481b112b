import type { Feature } from '../../platform/feature.ts';

export const guidesFeature: Feature = { routes: [] };
