import type { AppFeature } from '../../navigation';
import { AccountSync } from './AccountSync';
import { errors } from './strings';

export const accountsFeature: AppFeature = { Companion: AccountSync, errors };
