import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { payments } from '../../app/adapters/payments.ts';

const { wechat, config, Platform, AppState } = vi.hoisted(() => ({
  wechat: { registerApp: vi.fn(), isWechatInstalled: vi.fn(), requestPayment: vi.fn() },
  config: {},
  Platform: {},
  AppState: { currentState: 'active', addEventListener: vi.fn(() => ({ remove: vi.fn() })) },
}));
vi.mock('native-wechat', () => wechat);
vi.mock('react-native', () => ({ AppState, Platform }));
vi.mock('react-native-config', () => ({ default: config }));

const launch = {
  appId: 'wx1',
  partnerId: '19',
  prepayId: 'wx2',
  nonceStr: 'n',
  timeStamp: '1799420000',
  sign: 's',
};

beforeEach(() => {
  config.WECHAT_APP_ID = 'wx1';
  wechat.requestPayment.mockResolvedValue({ errorCode: 0 });
});
afterEach(() => vi.useRealTimers());

test.each([
  [true, 'ready'],
  [false, 'notInstalled'],
])('with WeChat installed: %s, the status is %s', async (isInstalled, expected) => {
  wechat.isWechatInstalled.mockResolvedValue(isInstalled);
  expect(await payments.getWechatStatus()).toBe(expected);
});

test('a build without an app id is not configured', async () => {
  config.WECHAT_APP_ID = '';
  expect(await payments.getWechatStatus()).toBe('notConfigured');
});

test.each([
  ['android', '1799420000'],
  ['ios', 1799420000],
])('%s receives the timestamp in the type that its native module reads', async (platform, expected) => {
  Platform.OS = platform;
  expect(await payments.openCashier(launch)).toBe('success');
  expect(wechat.requestPayment).toHaveBeenLastCalledWith({ ...launch, timeStamp: expected });
});

test.each([
  [new Error('[Native Wechat]: (-2) null'), 'cancelled'],
  [new Error('[Native Wechat]: (-1) null'), 'error'],
  [undefined, 'error'],
])('the rejection %s gives %s', async (reason, expected) => {
  wechat.requestPayment.mockRejectedValue(reason);
  expect(await payments.openCashier(launch)).toBe(expected);
});

test('returning to the app without a response counts as cancelled', async () => {
  vi.useFakeTimers();
  wechat.requestPayment.mockReturnValue(new Promise(() => undefined));
  const result = payments.openCashier(launch);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  vi.runAllTimers();
  expect(await result).toBe('cancelled');
});
