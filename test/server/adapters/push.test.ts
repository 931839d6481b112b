import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { createVerifier } from 'fast-jwt';
import { describe, expect, test } from 'vitest';
import { createApnsPushSender } from '../../../server/adapters/apns-push.ts';
import { createFcmPushSender } from '../../../server/adapters/fcm-push.ts';
import { routePush } from '../../../server/adapters/routing.ts';
import { startHttpStub } from '../../support/http-stub.ts';
import { createLoopbackCertificate } from '../../support/tls.ts';

const message = {
  title: '浩然',
  body: '发来一条消息',
  link: 'expatsocial://chats',
  collapseKey: 'chat',
  ttlSeconds: 600,
};
const pemEncoding = {
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
};

describe('APNs', () => {
  const device = { provider: 'apns', environment: 'production', token: 'a1b2' };
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256', ...pemEncoding });
  const settings = {
    APNS_PRIVATE_KEY: keys.privateKey,
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
    APNS_BUNDLE_ID: 'com.expatsocial',
  };

  async function startApns(response, requestTimeout = 20_000) {
    const certificate = await createLoopbackCertificate();
    const { port, requests } = await startHttpStub(() => response, createSecureServer(certificate));
    const connectionOptions = { address: 'localhost', port, ca: [certificate.cert], requestTimeout };
    return { requests, sender: await createApnsPushSender(settings, connectionOptions) };
  }

  test('posts an alert with the link to the device path', async () => {
    const { sender, requests } = await startApns({ body: '' });

    expect(await sender.send(device, message)).toEqual({ status: 'delivered' });
    expect(requests[0]).toMatchObject({
      path: '/3/device/a1b2',
      headers: { 'apns-topic': 'com.expatsocial', 'apns-push-type': 'alert', 'apns-collapse-id': 'chat' },
    });
    expect(JSON.parse(requests[0].body)).toEqual({
      aps: { alert: { title: '浩然', body: '发来一条消息' }, sound: 'default' },
      link: 'expatsocial://chats',
    });
  });

  test('authenticates with an ES256 JWT of the team', async () => {
    const { sender, requests } = await startApns({ body: '' });

    await sender.send(device, message);

    const verifyJwt = createVerifier({ key: keys.publicKey, algorithms: ['ES256'], complete: true });
    expect(verifyJwt(requests[0].headers.authorization.replace('bearer ', ''))).toMatchObject({
      header: { kid: 'KEY' },
      payload: { iss: 'TEAM' },
    });
  });

  test.each([
    [410, 'Unregistered', { status: 'invalidToken' }],
    [400, 'BadDeviceToken', { status: 'failed', reason: 'BadDeviceToken' }],
    [403, 'ExpiredProviderToken', { status: 'retry', delaySeconds: 60 }],
    [429, 'TooManyRequests', { status: 'retry', delaySeconds: 60 }],
    [503, 'ServiceUnavailable', { status: 'retry', delaySeconds: 900 }],
  ])('classifies %i %s after a single request', async (status, reason, expectedResult) => {
    const { sender, requests } = await startApns({ status, body: { reason } });

    expect(await sender.send(device, message)).toMatchObject(expectedResult);
    expect(requests).toHaveLength(1);
  });

  test('classifies a timeout as retryable', async () => {
    const { sender } = await startApns(undefined, 100);

    expect(await sender.send(device, message)).toMatchObject({ status: 'retry' });
  });
});

describe('FCM', () => {
  const device = { provider: 'fcm', environment: 'production', token: 'a1b2' };
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048, ...pemEncoding });
  const tokenResponse = { body: { access_token: 'access-token', expires_in: 3600 } };
  const createErrorBody = (detail) => ({ error: { details: [detail] } });

  async function startFcm(response, timeoutMs) {
    const oauth = await startHttpStub(() => tokenResponse);
    const { url, requests } = await startHttpStub(() => response);
    const settings = {
      FCM_PROJECT_ID: 'project',
      FCM_CLIENT_EMAIL: 'push@test.example',
      FCM_PRIVATE_KEY: keys.privateKey,
      FCM_URL: url,
      FCM_TOKEN_URL: oauth.url,
    };
    return {
      requests,
      tokenRequests: oauth.requests,
      sender: await createFcmPushSender(settings, timeoutMs),
    };
  }

  test('posts a notification with the link and the access token', async () => {
    const { sender, requests } = await startFcm({ body: { name: 'projects/project/messages/1' } });

    expect(await sender.send(device, message)).toEqual({ status: 'delivered' });
    expect(requests[0]).toMatchObject({
      path: '/v1/projects/project/messages:send',
      headers: { authorization: 'Bearer access-token' },
    });
    expect(JSON.parse(requests[0].body).message).toMatchObject({
      token: 'a1b2',
      notification: { title: '浩然', body: '发来一条消息' },
      data: { link: 'expatsocial://chats' },
      android: { ttl: '600s' },
    });
  });

  test('requests the access token with a signed assertion for the messaging scope', async () => {
    const { sender, tokenRequests } = await startFcm({});

    await sender.send(device, message);

    const assertion = new URLSearchParams(tokenRequests[0].body).get('assertion');
    expect(createVerifier({ key: keys.publicKey })(assertion)).toMatchObject({
      iss: 'push@test.example',
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  test.each([
    [{ status: 404, body: createErrorBody({ errorCode: 'UNREGISTERED' }) }, { status: 'invalidToken' }],
    [
      { status: 400, body: createErrorBody({ fieldViolations: [{ field: 'message.token' }] }) },
      { status: 'invalidToken' },
    ],
    [
      { status: 400, body: createErrorBody({ errorCode: 'INVALID_ARGUMENT' }) },
      { status: 'failed', reason: 'INVALID_ARGUMENT' },
    ],
    [
      { status: 429, body: createErrorBody({ errorCode: 'QUOTA_EXCEEDED' }) },
      { status: 'retry', delaySeconds: 60 },
    ],
    [
      { status: 502, body: '<html>Bad gateway</html>' },
      { status: 'retry', delaySeconds: 60 },
    ],
    [
      { status: 503, headers: { 'retry-after': '300' } },
      { status: 'retry', delaySeconds: 300 },
    ],
  ])('classifies %j after a single request', async (response, expectedResult) => {
    const { sender, requests } = await startFcm(response);

    expect(await sender.send(device, message)).toMatchObject(expectedResult);
    expect(requests).toHaveLength(1);
  });

  test('times out when the provider does not respond', async () => {
    const { sender } = await startFcm(undefined, 300);

    await expect(sender.send(device, message)).rejects.toThrow(/timeout/i);
  });
});

test('a push for an unconfigured provider fails permanently', async () => {
  const sender = routePush({ apns: { send: async () => ({ status: 'delivered' }) } });

  expect(await sender.send({ provider: 'fcm' }, message)).toEqual({
    status: 'failed',
    reason: 'fcm is not configured',
  });
});
