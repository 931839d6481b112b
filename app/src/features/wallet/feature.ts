import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Wallet: undefined;
    Payouts: undefined;
  }
}

export const walletFeature: AppFeature = {};
