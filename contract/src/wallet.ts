import { z } from 'zod';
import { oneTimeCode } from './accounts.ts';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant, platform } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { line } from './core/text.ts';
import { transferReference } from './payments.ts';
import { memberSummary } from './profiles.ts';

export const tipRules = {
  presetsFen: [200, 500, 1000],
  minFen: 100,
  maxFen: 50_000,
  paymentMinutes: 10,
} as const;
export const withdrawalRules = { minFen: 5000, maxFen: 100_000_000 } as const;

export const tipAmountFen = z.int().min(tipRules.minFen).max(tipRules.maxFen);

export const payoutAccount = z.object({
  method: z.enum(['wechat', 'alipay', 'bank']),
  accountName: line({ min: 1, max: 80 }),
  /** A WeChat ID, an Alipay login, or a card number with its bank. */
  accountNumber: line({ min: 5, max: 120 }),
});
export type PayoutAccount = z.infer<typeof payoutAccount>;

const tipEntry = z.object({
  kind: z.enum(['received', 'sent']),
  id,
  amountFen: z.int(),
  state: z.enum(['paid', 'refunding', 'refunded']),
  /** The other member. Null after they delete their account, or across a block. */
  member: memberSummary.nullable(),
  /** Null once the viewer can no longer open it. */
  story: z.object({ id, title: z.string() }).nullable(),
  paidAt: instant,
});
export type TipEntry = z.infer<typeof tipEntry>;

const withdrawal = z.object({
  kind: z.literal('withdrawal'),
  id,
  amountFen: z.int(),
  state: z.enum(['requested', 'paid', 'rejected']),
  /** Erased once the withdrawal is decided and its member has deleted their account. */
  account: payoutAccount.nullable(),
  reference: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  decidedAt: instant.nullable(),
  createdAt: instant,
});
export type Withdrawal = z.infer<typeof withdrawal>;

const payout = withdrawal.extend({ member: memberSummary.nullable() });
export type Payout = z.infer<typeof payout>;

const walletView = z.enum(['received', 'sent', 'withdrawals']);
export type WalletView = z.infer<typeof walletView>;

export const wallet = {
  createTip: endpoint({
    method: 'POST',
    path: '/stories/:storyId/tips',
    summary: "Start a tip on another member's story. Its id is the payment to launch",
    access: 'member',
    input: z.object({ id, storyId: id, amountFen: tipAmountFen, platform }),
    output: noContent,
  }),
  getWallet: endpoint({
    method: 'GET',
    path: '/wallet',
    summary: "The caller's balance, with a page of tips received, tips sent or withdrawals",
    access: 'member',
    input: z.object({ view: walletView.default('received'), ...paging }),
    output: pageOf(z.discriminatedUnion('kind', [tipEntry, withdrawal])).extend({
      availableFen: z.int(),
      reservedFen: z.int(),
      lastAccount: payoutAccount.nullable(),
    }),
  }),
  requestWithdrawal: endpoint({
    method: 'POST',
    path: '/withdrawals',
    summary: 'Reserve money for a payout. It needs a fresh confirmation code',
    access: 'member',
    input: z.object({
      id,
      amountFen: z.int().min(withdrawalRules.minFen).max(withdrawalRules.maxFen),
      account: payoutAccount,
      code: oneTimeCode,
    }),
    output: noContent,
  }),
  listPayouts: endpoint({
    method: 'GET',
    path: '/payouts',
    summary: 'Withdrawals that wait, oldest first, or that were decided, newest first',
    access: 'editor',
    input: z.object({ view: z.enum(['waiting', 'decided']).default('waiting'), ...paging }),
    output: pageOf(payout),
  }),
  markWithdrawalPaid: endpoint({
    method: 'POST',
    path: '/withdrawals/:withdrawalId/payment',
    summary: "Record the transfer that paid another member's withdrawal",
    access: 'editor',
    input: z.object({ withdrawalId: id, reference: transferReference }),
    output: noContent,
  }),
  rejectWithdrawal: endpoint({
    method: 'POST',
    path: '/withdrawals/:withdrawalId/rejection',
    summary: "Reject another member's withdrawal, which returns the money to their balance",
    access: 'editor',
    input: z.object({ withdrawalId: id, reason: line({ min: 1, max: 200 }) }),
    output: noContent,
  }),
};

export const walletContract = {
  endpoints: wallet,
  errors: {
    self_tip: 403,
    tips_off: 403,
    insufficient_balance: 409,
    own_withdrawal: 403,
    withdrawal_already_requested: 409,
    withdrawal_decided: 409,
  },
  events: { walletChanged: z.object({}) },
} satisfies FeatureContract;
