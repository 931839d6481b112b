import type { Feature } from '../../platform/feature.ts';

export const paymentsFeature: Feature = { routes: [] };
