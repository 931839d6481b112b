import type { CashierResult, LaunchParameters } from '@expat/contract/payments';

/** `notConfigured` means that this build of the app has no WeChat app id. */
type WechatStatus = 'ready' | 'notInstalled' | 'notConfigured';

export interface Payments {
  getWechatStatus(): Promise<WechatStatus>;
  /** Switches to WeChat's cashier and resolves when the member is back. */
  openCashier(launch: LaunchParameters): Promise<CashierResult>;
}
