import type { Feature } from '../../platform/feature.ts';
import { refreshTrendingJob } from './refresh-trending.ts';

export { refreshTrendingVenues } from './refresh-trending.ts';

export const trendingFeature: Feature = { routes: [], jobs: [refreshTrendingJob] };
