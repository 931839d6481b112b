import type { Feature } from '../../platform/feature.ts';

export const moderationFeature: Feature = { routes: [] };
