export { walletFeature } from './feature';
export { emptyPayoutAccount, PayoutAccountFields } from './PayoutAccountFields';
export { TipButton, useCanTip } from './TipButton';
