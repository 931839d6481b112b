import type { AppFeature } from '../../navigation';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    OwedRefunds: undefined;
  }
}

export const paymentsFeature: AppFeature = { errors };
