import type { AppFeature } from '../../navigation';
import { errors } from './strings';

export const mediaFeature: AppFeature = { errors };
