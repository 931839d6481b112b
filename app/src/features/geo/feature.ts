import type { AppFeature } from '../../navigation';

export const geoFeature: AppFeature = {};
