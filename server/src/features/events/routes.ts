import type { Feature } from '../../platform/feature.ts';

export const eventsFeature: Feature = { routes: [] };
