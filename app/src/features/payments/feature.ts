import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    OwedRefunds: undefined;
  }
}

export const paymentsFeature: AppFeature = {};
