import { z } from 'zod';
import { oneTimeCode } from './accounts.ts';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { instant } from './core/fields.ts';
import { payoutAccount } from './wallet.ts';

const deletionPreview = z.object({
  matchCount: z.int(),
  postCount: z.int(),
  commentCount: z.int(),
  storyCount: z.int(),
  reviewCount: z.int(),
  upcomingTicketCount: z.int(),
  /** What the upcoming tickets cost, split by whether their refund deadline has passed. */
  refundableFen: z.int(),
  nonRefundableFen: z.int(),
  availableFen: z.int(),
  reservedFen: z.int(),
});
export type DeletionPreview = z.infer<typeof deletionPreview>;

export const privacy = {
  exportData: endpoint({
    method: 'GET',
    path: '/account/export',
    summary: 'The data stored about the caller, as rows by section. Messages received are not included',
    access: 'account',
    input: noInput,
    output: z.object({
      exportedAt: instant,
      sections: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
    }),
  }),
  previewDeletion: endpoint({
    method: 'GET',
    path: '/account/deletion',
    summary: 'What deleting the account would remove, keep and refund',
    access: 'account',
    input: noInput,
    output: deletionPreview,
  }),
  deleteAccount: endpoint({
    method: 'POST',
    path: '/account/deletion',
    summary: 'Delete the account permanently. A wallet balance must be either claimed or given up',
    access: 'account',
    input: z.object({
      code: oneTimeCode,
      payoutAccount: payoutAccount.optional(),
      /** Without `payoutAccount`: the largest balance that the member agreed to give up. */
      maxForfeitedFen: z.int().min(0).default(0),
    }),
    output: noContent,
  }),
};

export const privacyContract = {
  endpoints: privacy,
  errors: { balance_unclaimed: 409 },
  events: {},
} satisfies FeatureContract;
