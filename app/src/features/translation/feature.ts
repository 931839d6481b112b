import type { AppFeature } from '../../navigation';
import { errors } from './strings';

export const translationFeature: AppFeature = { errors };
