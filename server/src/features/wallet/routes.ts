import { wallet } from '@expat/contract/wallet';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { decideWithdrawal } from './payouts.ts';
import { selectPayouts, selectWallet } from './queries.ts';
import { createTip } from './tips.ts';
import { requestWithdrawal } from './withdrawals.ts';

export const walletFeature: Feature = {
  routes: [
    action(wallet.createTip, createTip),
    read(wallet.getWallet, selectWallet),
    action(wallet.requestWithdrawal, requestWithdrawal),
    read(wallet.listPayouts, selectPayouts),
    action(wallet.markWithdrawalPaid, (ctx, { withdrawalId, reference }, editor) =>
      decideWithdrawal(ctx, editor.id, withdrawalId, { state: 'paid', reference }),
    ),
    action(wallet.rejectWithdrawal, (ctx, { withdrawalId, reason }, editor) =>
      decideWithdrawal(ctx, editor.id, withdrawalId, { state: 'rejected', rejectionReason: reason }),
    ),
  ],
};
