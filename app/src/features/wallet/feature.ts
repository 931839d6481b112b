import type { WalletView } from '@expat/contract/wallet';
import { type AppFeature, screen } from '../../navigation';
import { PayoutsScreen } from './PayoutsScreen';
import { errors } from './strings';
import { WalletScreen } from './WalletScreen';
import { WalletSync } from './WalletSync';
import { WithdrawScreen } from './WithdrawScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Wallet: { view?: WalletView } | undefined;
    Withdraw: undefined;
    Payouts: undefined;
  }
}

export const walletFeature: AppFeature = {
  screens: [
    screen('Wallet', WalletScreen, 'wallet'),
    screen('Withdraw', WithdrawScreen, 'wallet/withdraw'),
    screen('Payouts', PayoutsScreen, 'payouts'),
  ],
  Companion: WalletSync,
  errors,
};
