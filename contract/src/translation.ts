import { z } from 'zod';
import { endpoint, type FeatureContract } from './core/endpoint.ts';
import { id, locale } from './core/fields.ts';

const translatableKind = z.enum(['message', 'review', 'post', 'bio']);
export type TranslatableKind = z.infer<typeof translatableKind>;

export const translation = {
  translateContent: endpoint({
    method: 'POST',
    path: '/translations',
    summary: 'Machine-translate content that the caller can see. The id of a bio is the member id',
    access: 'member',
    input: z.object({ kind: translatableKind, id, targetLocale: locale }),
    output: z.object({ text: z.string() }),
  }),
};

export const translationContract = {
  endpoints: translation,
  errors: { translation_failed: 502 },
  events: {},
} satisfies FeatureContract;
