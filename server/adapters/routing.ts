import type { PushDevice, PushSender } from '../src/ports/push.ts';
import type { SmsSender } from '../src/ports/sms.ts';

interface SmsSenders {
  mainland?: SmsSender;
  international?: SmsSender;
}

/** Selects the sender by calling code. Returns undefined when neither is configured. */
export function routeSms({ mainland, international }: SmsSenders): SmsSender | undefined {
  if (!mainland && !international) return undefined;
  return {
    async sendCode(sms) {
      const sender = sms.to.startsWith('+86') ? mainland : international;
      if (!sender) throw new Error('SMS_CALLING_CODES includes a calling code that has no SMS provider');
      await sender.sendCode(sms);
    },
  };
}

/** Selects the sender by `device.provider`. Returns undefined when neither is configured. */
export function routePush(
  senders: Partial<Record<PushDevice['provider'], PushSender>>,
): PushSender | undefined {
  if (!senders.apns && !senders.fcm) return undefined;
  return {
    async send(device, message) {
      const sender = senders[device.provider];
      if (!sender) return { status: 'failed', reason: `${device.provider} is not configured` };
      return sender.send(device, message);
    },
  };
}
