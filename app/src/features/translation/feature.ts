import type { AppFeature } from '../../navigation';

export const translationFeature: AppFeature = {};
