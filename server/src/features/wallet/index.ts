export { findBookViolations } from './books.ts';
export { isAwaitingPayout, selectAvailableFen } from './queries.ts';
export { walletFeature } from './routes.ts';
export { tipPaymentHandler } from './tips.ts';
export { closeMemberWallet, withdrawBalance } from './withdrawals.ts';
