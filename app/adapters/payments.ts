import type { CashierResult, LaunchParameters } from '@expat/contract/payments';
import { isWechatInstalled, registerApp, requestPayment } from 'native-wechat';
import { AppState, Platform } from 'react-native';
import Config from 'react-native-config';
import type { Payments } from '../src/ports/payments';

const responseTimeoutMs = 3000;
let isRegistered = false;

/** Deferred until a payment is offered: mainland app stores forbid starting the SDK before consent. */
function registerSdk(appid: string): void {
  if (!isRegistered) registerApp({ appid, universalLink: Config.WECHAT_UNIVERSAL_LINK });
  isRegistered = true;
}

async function sendPaymentRequest({ timeStamp, ...launch }: LaunchParameters): Promise<CashierResult> {
  try {
    // The library is typed for a string, but its iOS side reads an NSNumber.
    await requestPayment({
      ...launch,
      timeStamp: (Platform.OS === 'ios' ? Number(timeStamp) : timeStamp) as string,
    });
    return 'success';
  } catch (error) {
    // WeChat's errCode appears only in the message. A failed launch rejects with undefined.
    return error instanceof Error && error.message.includes('(-2)') ? 'cancelled' : 'error';
  }
}

export const payments: Payments = {
  async getWechatStatus() {
    if (!Config.WECHAT_APP_ID) return 'notConfigured';
    registerSdk(Config.WECHAT_APP_ID);
    return (await isWechatInstalled()) ? 'ready' : 'notInstalled';
  },

  openCashier(launch) {
    registerSdk(launch.appId);
    return new Promise((resolve) => {
      // WeChat sends no response when the member returns through the app switcher.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active')
          setTimeout(
            () => AppState.currentState === 'active' && resolveResult('cancelled'),
            responseTimeoutMs,
          );
      });
      function resolveResult(result: CashierResult): void {
        subscription.remove();
        resolve(result);
      }
      void sendPaymentRequest(launch).then(resolveResult);
    });
  },
};
