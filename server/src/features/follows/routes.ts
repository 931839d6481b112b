import type { Feature } from '../../platform/feature.ts';

export const followsFeature: Feature = { routes: [] };
