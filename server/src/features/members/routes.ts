import type { Feature } from '../../platform/feature.ts';

export const membersFeature: Feature = { routes: [] };
