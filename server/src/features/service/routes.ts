import { service } from '@expat/contract/service';
import type { Feature } from '../../platform/feature.ts';
import { open } from '../../platform/http/route.ts';
import { describeConfig } from './config.ts';
import { describeApi } from './openapi.ts';

let apiDescription: ReturnType<typeof describeApi> | undefined;

export const serviceFeature: Feature = {
  routes: [
    open(service.config, describeConfig),
    open(service.health, () => ({ status: 'ok' as const })),
    open(service.ready, async ({ sql }) => {
      await sql`select`;
      return { status: 'ok' as const };
    }),
    open(service.openApi, () => (apiDescription ??= describeApi())),
  ],
};
