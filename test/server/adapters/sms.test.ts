import { describe, expect, test, vi } from 'vitest';
import { createAliyunSmsSender } from '../../../server/adapters/aliyun-sms.ts';
import { routeSms } from '../../../server/adapters/routing.ts';
import { createTwilioSmsSender } from '../../../server/adapters/twilio-sms.ts';
import { startHttpStub } from '../../support/http-stub.ts';

const mainlandSms = { to: '+8613800138000', code: '123456', locale: 'en' };
const internationalSms = { to: '+447700900123', code: '123456', locale: 'en' };

describe('Aliyun', () => {
  async function startAliyun(response, timeoutMs) {
    const { url, requests } = await startHttpStub(() => response);
    const settings = {
      ALIYUN_ACCESS_KEY_ID: 'key-id',
      ALIYUN_ACCESS_KEY_SECRET: 'key-secret',
      ALIYUN_SMS_SIGN_NAME: '测试签名',
      ALIYUN_SMS_TEMPLATE_ZH: 'SMS_ZH',
      ALIYUN_SMS_TEMPLATE_EN: 'SMS_EN',
      ALIYUN_SMS_URL: url,
    };
    return { requests, sender: await createAliyunSmsSender(settings, timeoutMs) };
  }

  test('sends a signed SendSms request with the template of the locale', async () => {
    const { sender, requests } = await startAliyun({ body: { Code: 'OK', BizId: '1' } });

    await sender.sendCode(mainlandSms);

    expect(requests).toMatchObject([
      {
        headers: {
          'x-acs-action': 'SendSms',
          authorization: expect.stringMatching(/^ACS3-HMAC-SHA256 Credential=key-id/),
        },
        query: {
          PhoneNumbers: '13800138000',
          SignName: '测试签名',
          TemplateCode: 'SMS_EN',
          TemplateParam: '{"code":"123456"}',
        },
      },
    ]);
  });

  test('rejects an HTTP 200 response whose Code is not OK', async () => {
    const { sender } = await startAliyun({ body: { Code: 'isv.BUSINESS_LIMIT_CONTROL' } });

    await expect(sender.sendCode(mainlandSms)).rejects.toMatchObject({ code: 'isv.BUSINESS_LIMIT_CONTROL' });
  });

  test('does not retry a server error, because a send is not idempotent', async () => {
    const { sender, requests } = await startAliyun({ status: 500, body: { Code: 'InternalError' } });

    await expect(sender.sendCode(mainlandSms)).rejects.toMatchObject({ code: 'InternalError' });
    expect(requests).toHaveLength(1);
  });

  test('times out when the provider does not respond', async () => {
    const { sender } = await startAliyun(undefined, 100);

    await expect(sender.sendCode(mainlandSms)).rejects.toThrow(/timeout/i);
  });
});

describe('Twilio', () => {
  async function startTwilio(response, timeoutMs) {
    const { url, requests } = await startHttpStub(() => response);
    const settings = {
      TWILIO_ACCOUNT_SID: 'AC1',
      TWILIO_AUTH_TOKEN: 'token',
      TWILIO_FROM: '+15005550006',
      TWILIO_URL: url,
    };
    return { requests, sender: await createTwilioSmsSender(settings, timeoutMs) };
  }

  test('posts a message that expires with the code', async () => {
    const { sender, requests } = await startTwilio({ status: 201, body: { sid: 'SM1', status: 'queued' } });

    await sender.sendCode(internationalSms);

    expect(requests[0]).toMatchObject({
      path: '/2010-04-01/Accounts/AC1/Messages.json',
      headers: { authorization: `Basic ${btoa('AC1:token')}` },
    });
    expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
      To: '+447700900123',
      From: '+15005550006',
      Body: expect.stringContaining('123456'),
      ValidityPeriod: '600',
    });
  });

  test('rejects with the error code of the provider', async () => {
    const { sender } = await startTwilio({ status: 400, body: { code: 21211, message: 'Invalid number' } });

    await expect(sender.sendCode(internationalSms)).rejects.toMatchObject({ code: 21211 });
  });

  test('times out when the provider does not respond', async () => {
    const { sender } = await startTwilio(undefined, 100);

    await expect(sender.sendCode(internationalSms)).rejects.toThrow(/timeout/i);
  });
});

test.each([
  ['mainland', mainlandSms],
  ['international', internationalSms],
])('%s numbers are routed to their provider', async (expectedSender, sms) => {
  const senders = { mainland: { sendCode: vi.fn() }, international: { sendCode: vi.fn() } };

  await routeSms(senders).sendCode(sms);

  expect(senders[expectedSender].sendCode).toHaveBeenCalledExactlyOnceWith(sms);
});
