import { existsSync } from 'node:fs';
import { platform } from '@expat/contract/core/fields';
import { z } from 'zod';
import { commaList } from './platform/environment.ts';

/** The settings of the server itself. Each adapter states its own beside it. */
export const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TOKEN_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'must be at least 32 random characters: try `openssl rand -hex 32`',
    ),
  MEDIA_DIR: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: commaList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges'),
  ).default([]),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(0).max(65535).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMS_CALLING_CODES: commaList(
    z
      .string()
      .regex(/^\+?\d{1,3}$/)
      .overwrite((code) => code.replace('+', '')),
  ).default(['86']),
  SMS_DAILY_CEILING: z.coerce.number().int().min(0).default(1000),
  TIPS_OFF_ON: commaList(platform).default([]),
  MAP_STYLE_URL: z.httpUrl().optional(),
  MAP_TILES_FILE: z.string().refine(existsSync, 'must be the path of an existing file').optional(),
  TERMS_URL: z.httpUrl().optional(),
  TERMS_VERSION: z.string().default('1'),
  PRIVACY_URL: z.httpUrl().optional(),
  SUPPORT_CONTACT: z.string().optional(),
  FILING_NUMBER: z.string().optional(),
});

export type Settings = z.infer<typeof serverSettings>;
