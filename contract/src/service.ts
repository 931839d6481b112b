import { z } from 'zod';
import { endpoint, type FeatureContract, noInput } from './core/endpoint.ts';
import { platform } from './core/fields.ts';

/** What this server's operator has set up. The app offers only that. */
const serviceConfig = z.object({
  /** Calling codes, such as "86", that can receive a sign-in code. Empty when SMS is not set up. */
  smsCallingCodes: z.array(z.string()),
  payments: z.boolean(),
  push: z.boolean(),
  translation: z.boolean(),
  tipsOffOn: z.array(platform),
  map: z.object({ styleUrl: z.string().nullable(), hasTiles: z.boolean() }),
  legal: z.object({
    termsUrl: z.string().nullable(),
    privacyUrl: z.string().nullable(),
    supportContact: z.string().nullable(),
    filingNumber: z.string().nullable(),
  }),
});
export type ServiceConfig = z.infer<typeof serviceConfig>;

export const service = {
  config: endpoint({
    method: 'GET',
    path: '/config',
    summary: 'The outside services and legal notices that this server has',
    access: 'public',
    input: noInput,
    output: serviceConfig,
  }),
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers while the process runs',
    access: 'public',
    input: noInput,
    output: z.object({ status: z.literal('ok') }),
  }),
  ready: endpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Answers while the process can reach its database',
    access: 'public',
    input: noInput,
    output: z.object({ status: z.literal('ok') }),
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    input: noInput,
    output: z.looseObject({ openapi: z.string() }),
  }),
};

export const serviceContract = { endpoints: service, errors: {}, events: {} } satisfies FeatureContract;
