import type { Feature } from '../../platform/feature.ts';

export const translationFeature: Feature = { routes: [] };
