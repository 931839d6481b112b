import type { Feature } from '../../platform/feature.ts';

export const profilesFeature: Feature = { routes: [] };
