import type { Feature } from '../../platform/feature.ts';

export const privacyFeature: Feature = { routes: [] };
