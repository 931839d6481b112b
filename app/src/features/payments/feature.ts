import { type AppFeature, screen } from '../../navigation';
import { OwedRefundsScreen } from './OwedRefundsScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    OwedRefunds: undefined;
  }
}

export const paymentsFeature: AppFeature = {
  screens: [screen('OwedRefunds', OwedRefundsScreen, 'refunds')],
  errors,
};
