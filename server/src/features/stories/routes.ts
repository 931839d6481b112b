import type { Feature } from '../../platform/feature.ts';

export const storiesFeature: Feature = { routes: [] };
