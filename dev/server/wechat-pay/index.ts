import type { StandIn, Surroundings } from '../stand-in.ts';

export function startWechatPay(surroundings: Surroundings): Promise<StandIn<'payments'>> {
  void surroundings;
  return Promise.resolve({ ports: {} });
}
