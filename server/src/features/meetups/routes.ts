import type { Feature } from '../../platform/feature.ts';

export const meetupsFeature: Feature = { routes: [] };
